export const paymentCollectionTimesMigration = `
  -- When the success became known, which can be days after the attempt.
  alter table payments add collected_at timestamptz;
  update payments set collected_at = attempted_at where status in ('succeeded', 'refunded');

  drop index payments_attempted_at_idx;
  create index on payments (collected_at) where collected_at is not null;
`;
