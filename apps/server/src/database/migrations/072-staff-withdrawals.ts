export const staffWithdrawalsMigration = `
  -- The hospital's export does not know of such a withdrawal, and repeats the absence.
  alter table doctor_absences add is_withdrawn_by_staff boolean not null default false;
`;
