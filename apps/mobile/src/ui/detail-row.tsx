import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Column } from './layout';

/** A label above its value. A screen reader reads them together. */
export function DetailRow({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}): ReactNode {
  return (
    <Column accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}
