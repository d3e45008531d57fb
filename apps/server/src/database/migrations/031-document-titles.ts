export const documentTitlesMigration = `
  alter table documents add column title text not null default '';
`;
