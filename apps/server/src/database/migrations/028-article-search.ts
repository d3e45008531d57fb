export const articleSearchMigration = `
  -- Each word with its English and Turkish stems. The parser would read a/b as one file name.
  create function build_search_vector(search_text text) returns tsvector language sql immutable
  return (
    select to_tsvector('simple', words) || to_tsvector('english', words) || to_tsvector('turkish', words)
    from translate(search_text, '/.', '  ') as words
  );

  alter table articles add column search_vector tsvector not null generated always as (
    setweight(build_search_vector(title_search_text), 'A') || build_search_vector(search_text)
  ) stored;
`;
