export const blockedLinkAddressesMigration = `
  -- The patient's address, when it was that of an account whose access has been ended. Unlike that
  -- account's row in patient_link_blocks, it outlasts the account.
  alter table patients add blocked_email text;

  update patients set blocked_email = patients.email
  from patient_link_blocks as blocks join users on users.id = blocks.user_id
  where blocks.identity_number = patients.identity_number and users.email = patients.email;
`;
