export const followUpTestsMigration = `
  alter table follow_ups
    add column test_codes text[] not null default '{}',
    -- The video call to which a clinician added it. Null when the hospital published it.
    add column call_appointment_id uuid references appointments on delete set null;
  create index on follow_ups (call_appointment_id) where call_appointment_id is not null;
  create index on follow_ups (due_date) where status = 'planned';

  alter table home_care_requests add column follow_up_id uuid references follow_ups on delete set null;
  create index on home_care_requests (follow_up_id) where follow_up_id is not null;
  create unique index home_care_requests_one_per_follow_up on home_care_requests (follow_up_id)
    where follow_up_id is not null and status <> 'cancelled';
`;
