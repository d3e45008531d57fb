export const formattedPhoneMigration = `
  -- Null until the next import. Version 1 stored phone as it was written.
  alter table hospitals add column formatted_phone text;
`;
