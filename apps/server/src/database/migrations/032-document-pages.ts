export const documentPagesMigration = `
  alter table documents add column page_count integer;

  create table document_thumbnails (
    document_id uuid primary key references documents on delete cascade,
    -- The file_key that the document had. It only detects a replaced file, and keeps no file.
    file_version text not null,
    -- A JPEG, or null when the file cannot be decoded.
    content bytea
  );
`;
