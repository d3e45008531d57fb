import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { ListGroup, ListRow } from '../../ui/list-row';

/** A compact `ConnectRecordsPrompt`, for a list that an unlinked profile also uses. */
export function ConnectRecordsRow({ subtitle }: { subtitle: string }): ReactNode {
  const { t } = useTranslation();
  const { isLinked } = useSelectedProfile();
  if (isLinked) return null;

  return (
    <ListGroup>
      <ListRow
        icon={Link}
        title={t('patients.connect')}
        subtitle={subtitle}
        onPress={() => openScreen('/connect-records')}
      />
    </ListGroup>
  );
}
