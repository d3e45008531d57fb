import { useTranslation } from 'react-i18next';
import { useProfiles } from '../../session/profile-context';
import { useShortName } from '../../session/use-short-name';

export function useAgendaTitle(): string {
  const { t } = useTranslation();
  const { activeProfiles, selectedProfile } = useProfiles();
  const getShortName = useShortName();

  if (selectedProfile.relation !== 'self')
    return t('agenda.relativeTitle', { name: getShortName(selectedProfile.id) });
  return t(activeProfiles.length > 1 ? 'agenda.familyTitle' : 'agenda.ownTitle');
}
