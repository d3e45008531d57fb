export const turkishNamesMigration = `
  alter table units
    add column turkish_name text,
    add column turkish_description text,
    add column turkish_search_text text;

  alter table doctors add column turkish_biography text;

  alter table catalogue_items
    add column turkish_name text,
    add column turkish_description text,
    add column turkish_search_text text;
  create index on catalogue_items (code);
`;
