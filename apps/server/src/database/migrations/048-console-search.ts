// The SQL form of normalizeSearchText. Every writer of name then keeps search_name current.
export const SEARCH_NAME_COLUMN = `
  search_name text not null generated always as (
    translate(
      lower(regexp_replace(normalize(name, nfd), '[\\u0300-\\u036f]', '', 'g')), 'ı‘’', $$i''$$
    )
  ) stored
`;

export const consoleSearchMigration = `
  alter table patients add column ${SEARCH_NAME_COLUMN};
  alter table profiles add column ${SEARCH_NAME_COLUMN};

  create index on payments (attempted_at);
  create index on payments (refunded_at) where refunded_at is not null;
`;
