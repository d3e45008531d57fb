export const doctorEmailMigration = `
  -- Matches a clinician's sign-in. It is not unique, because a doctor has a row for each unit.
  alter table doctors add column email text;
  create index on doctors (email) where email is not null;
`;
