export const unitPreferencesMigration = `
  -- An account without a row has the default units.
  create table unit_preferences (
    user_id uuid primary key references users on delete cascade,
    glucose text not null,
    weight text not null,
    height text not null,
    temperature text not null
  );
`;
