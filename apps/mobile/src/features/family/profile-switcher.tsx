import type { ReactNode } from 'react';
import { useSelectedProfile } from '../../session/profile-context';
import { Avatar } from '../../ui/avatar';
import { ListGroup, ListRow } from '../../ui/list-row';

export function ProfileSwitcher(): ReactNode {
  const { name } = useSelectedProfile();

  return (
    <ListGroup>
      <ListRow leading={<Avatar name={name} />} title={name} />
    </ListGroup>
  );
}
