export const childhoodEmailsMigration = `
  -- The addresses that the hospital published before the 18th birthday. Each may be a parent's.
  alter table patients add column childhood_emails text[] not null default '{}';

  update patients set childhood_emails = array[email]
  where email is not null and birth_date + interval '18 years' > now();

  update profiles set patient_id = null
  from patients
  where patients.id = profiles.patient_id
    and relation = 'self' and link_email = any (childhood_emails);
`;
