export const refundTimesMigration = `
  -- Null for a refund that version 1 made.
  alter table payments add column refunded_at timestamptz;
`;
