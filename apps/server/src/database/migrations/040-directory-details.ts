export const directoryDetailsMigration = `
  alter table hospitals add column active boolean not null default true;

  alter table units
    add column active boolean not null default true,
    add column preparation text not null default '',
    add column location text not null default '',
    add column turkish_preparation text not null default '',
    add column turkish_location text not null default '';

  alter table doctors
    add column active boolean not null default true,
    -- In minor units.
    add column fee integer,
    add column currency text,
    add check (fee is null or currency is not null);
`;
