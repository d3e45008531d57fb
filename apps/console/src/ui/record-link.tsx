import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export interface RecordLinkState {
  hasPreviousPage: true;
}

const LINK_STATE: RecordLinkState = { hasPreviousPage: true };

interface RecordLinkProps {
  to: string;
  /** Makes the whole table row open the link. The row must have no other control. */
  coversRow?: boolean;
  children: ReactNode;
}

/** Opens a `RecordPage`, whose Back then returns to this page with its filters. */
export function RecordLink({ to, coversRow, children }: RecordLinkProps): ReactNode {
  return (
    <Anchor
      component={Link}
      to={to}
      state={LINK_STATE}
      fw={600}
      className={coversRow ? 'row-link' : undefined}
    >
      {children}
    </Anchor>
  );
}
