// Each column holds an Actor as JSON. It is null in a row of format version 1.
export const actorsMigration = `
  alter table feed_events add column actor jsonb;
  alter table home_care_status_changes add column actor jsonb;

  -- Who caused the current status.
  alter table appointments add column status_actor jsonb;
`;
