function addSharingProfile(table: string, itemColumn: string): string {
  return `
    alter table ${table} add column profile_id uuid references profiles on delete cascade;

    update ${table} set profile_id = appointments.profile_id
    from appointments where appointments.id = appointment_id;

    alter table ${table}
      drop constraint ${table}_pkey,
      add primary key (appointment_id, profile_id, ${itemColumn});
    create index on ${table} (profile_id);
  `;
}

// Each profile that follows the patient has its own selection for an appointment.
export const sharingProfilesMigration = [
  addSharingProfile('shared_indicators', 'type'),
  addSharingProfile('shared_documents', 'document_id'),
  addSharingProfile('shared_lab_reports', 'report_id'),
].join('');
