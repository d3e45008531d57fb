export const accountEmailIndexMigration = `
  create index on users using hash (email);
`;
