export const agendaMigration = `
  create index on home_care_requests (profile_id) where status not in ('completed', 'cancelled');

  -- A copy of visits.patient_id, so that due follow-ups are found without reading every visit.
  -- Triggers maintain it, which also covers the writes of the previous release.
  alter table follow_ups add column patient_id uuid;
  update follow_ups set patient_id = visits.patient_id from visits where visits.id = visit_id;
  create index on follow_ups (patient_id, due_date) where status = 'planned';

  create function copy_patient_from_visit() returns trigger language plpgsql as $$
  begin
    select patient_id into new.patient_id from visits where id = new.visit_id;
    return new;
  end $$;

  create trigger copy_patient_from_visit before insert or update of visit_id on follow_ups
  for each row execute function copy_patient_from_visit();

  create function copy_patient_to_follow_ups() returns trigger language plpgsql as $$
  begin
    update follow_ups set patient_id = new.patient_id where visit_id = new.id;
    return null;
  end $$;

  create trigger copy_patient_to_follow_ups after update of patient_id on visits
  for each row when (old.patient_id <> new.patient_id) execute function copy_patient_to_follow_ups();
`;
