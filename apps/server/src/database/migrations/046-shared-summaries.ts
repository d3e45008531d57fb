export const sharedSummariesMigration = `
  create type summary_period as enum ('sinceLastVisit', 'month', 'threeMonths', 'year');

  create table shared_summaries (
    appointment_id uuid not null references appointments on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    period summary_period not null,
    primary key (appointment_id, profile_id)
  );
  create index on shared_summaries (profile_id);
`;
