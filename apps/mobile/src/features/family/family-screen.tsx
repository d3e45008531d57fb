import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfiles } from '../../session/profile-context';
import { Avatar } from '../../ui/avatar';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useProfiles();

  return (
    <Screen title={t('shell.menu.family.title')}>
      <ListGroup>
        {profiles.map(({ id, name, relation }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t(`family.relations.${relation}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
