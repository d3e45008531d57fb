import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { useDependencies } from '../../../ports/portal-dependencies';
import { useProfiles } from '../../../session/profile-context';
import { Button } from '../../../ui/button';
import { ListGroup, ListRow } from '../../../ui/list-row';
import { ProfileAvatar } from '../../../ui/profile-avatar';
import { Screen } from '../../../ui/screen';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

export function PatientStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useDependencies();
  const { formatDate } = useFormatters();
  const { activeProfiles, selectedProfile, selectProfile } = useProfiles();
  const { form, photoSelection } = useRequestForm();
  const { screenProps, header, submitStep } = useRequestStep('patient');

  function choosePatient(profileId: string): void {
    // The photo, and a request that an earlier attempt stored, belong to the previous patient.
    if (profileId !== selectedProfile.id) {
      form.setValue('id', cryptography.createUuid());
      photoSelection.clearFiles();
    }

    selectProfile(profileId);
    submitStep();
  }

  return (
    <Screen {...screenProps} footer={<Button label={t('common.continue')} onPress={submitStep} />}>
      {header}
      <ListGroup>
        {activeProfiles.map(({ id, name, birthDate }) => (
          <ListRow
            key={id}
            leading={<ProfileAvatar profile={{ id, name }} />}
            title={name}
            subtitle={formatDate(birthDate)}
            isSelected={id === selectedProfile.id}
            onPress={() => choosePatient(id)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
