export const blockedLinkAddressesMigration = `
  create function hash_link_address(identity_number text, email text) returns bytea
  language sql stable strict as $$
    select sha256(convert_to(identity_number || ' ' || email, 'UTF8'))
  $$;

  -- A patient's address that an account had when its access was ended. Unlike that account's row in
  -- patient_link_blocks, it outlasts the account.
  create table blocked_link_addresses (address_hash bytea primary key);

  insert into blocked_link_addresses
  select distinct hash_link_address(patients.identity_number, patients.email)
  from patient_link_blocks as blocks join users on users.id = blocks.user_id
  join patients on (patients.identity_number, patients.email) = (blocks.identity_number, users.email);
`;
