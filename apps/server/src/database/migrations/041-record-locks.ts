export const recordLocksMigration = `
  -- The rows that acquireRecordLocks locks. They hold no data, so a crash may empty the table.
  create unlogged table record_locks (lock_key bigint primary key);
`;
