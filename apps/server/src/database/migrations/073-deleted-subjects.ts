export const deletedSubjectsMigration = `
  -- A conversation outlives its subject, and keeps the restriction that the subject had last.
  alter table conversations add was_subject_self_only boolean not null default false;

  create function copy_self_only_to_conversations() returns trigger language plpgsql as $$
  begin
    update conversations set was_subject_self_only = true
    where patient_id = old.patient_id and subject_id = old.id;
    return null;
  end $$;

  create trigger copy_self_only_to_conversations after delete on visits
  for each row when (old.self_only) execute function copy_self_only_to_conversations();

  create trigger copy_self_only_to_conversations after delete on lab_reports
  for each row when (old.self_only) execute function copy_self_only_to_conversations();

  create trigger copy_self_only_to_conversations after delete on clinical_items
  for each row when (old.self_only) execute function copy_self_only_to_conversations();
`;
