export const recordOriginsMigration = `
  create type origin_kind as enum ('unit', 'doctor', 'visit');

  -- The units, doctors and visits that a record names. A code need not be published yet.
  create table resource_origins (
    record_id uuid not null references lab_resource_versions on delete cascade,
    kind origin_kind not null,
    code text not null,
    primary key (record_id, kind, code)
  );
  create index on resource_origins (code);

  -- The same for a file from an MDM message, which has no resource.
  create table document_origins (
    record_id uuid not null references documents on delete cascade,
    kind origin_kind not null,
    code text not null,
    primary key (record_id, kind, code)
  );
  create index on document_origins (code);
`;
