export const appointmentReasonMigration = `
  alter table appointments add column reason text not null default '';
`;
