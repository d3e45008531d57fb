export const retentionMigration = `
  create index on notifications (read_at) where read_at is not null;
  create index on slots (ends_at) where not taken;

  -- Deleting a slot checks this foreign key, and appointments_one_per_slot omits cancelled rows.
  create index on appointments (slot_id);
`;
