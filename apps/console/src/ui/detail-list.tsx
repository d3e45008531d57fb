import { Fragment, type ReactNode } from 'react';

interface DetailListProps {
  /** An item with an empty value is omitted. */
  items: { label: string; value: ReactNode }[];
}

export function DetailList({ items }: DetailListProps): ReactNode {
  return (
    <dl className="detail-list">
      {items
        .filter(({ value }) => Boolean(value))
        .map(({ label, value }) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd className="user-text">{value}</dd>
          </Fragment>
        ))}
    </dl>
  );
}
