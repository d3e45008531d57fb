export const installationMigration = `
  -- One row. The file storage holds a copy of id; see storage-identity.ts.
  create table installation (
    id uuid primary key default gen_random_uuid(),
    is_storage_paired boolean not null default false
  );
  insert into installation default values;
`;
