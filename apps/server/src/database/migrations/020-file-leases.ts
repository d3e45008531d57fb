export const fileLeasesMigration = `
  -- Keeps the files of a download in progress, also when their documents are deleted meanwhile.
  create table file_leases (
    lease_id uuid not null,
    file_key text not null,
    expires_at timestamptz not null,
    primary key (lease_id, file_key)
  );
  create index on file_leases (file_key);
`;
