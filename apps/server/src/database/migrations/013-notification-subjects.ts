export const notificationSubjectsMigration = `
  alter table notifications
    add column subject_kind text,
    add column subject_id uuid,
    add column parameters jsonb not null default '{}',
    -- The text of an item from format version 1, which has no parameters to render it from.
    add column stored_text jsonb,
    -- Set for a result whose push was sent. It also covers the results that follow it closely.
    add column pushed_at timestamptz;

  update notifications set
    subject_kind = case
      when type like 'appointment-%' then 'appointment'
      when type = 'homecare-status' then 'homeCareRequest'
      when type = 'guardian-expiry' then 'profile'
      when link like '/records/%' then 'document'
      else 'labReport'
    end,
    -- The link of an item for several lab reports has no id, but its key lists them.
    subject_id = coalesce(
      substring(link from '/([0-9a-f-]{36})'),
      left(split_part(deduplication_key, ':', 3), 36)
    )::uuid,
    stored_text = jsonb_build_object('title', title, 'body', body, 'lockScreenBody', lock_screen_body);

  update notifications
  set parameters = jsonb_build_object('startsAt', coalesce(appointment_starts_at, starts_at))
  from appointments
  where subject_kind = 'appointment' and appointments.id = subject_id;

  update notifications
  set parameters = jsonb_build_object(
    'namedReportIds', string_to_array(split_part(deduplication_key, ':', 3), ',')
  )
  where subject_kind = 'labReport';

  alter table notifications
    alter column subject_kind set not null,
    alter column subject_id set not null,
    drop column title,
    drop column body,
    drop column lock_screen_body,
    drop column patient_id,
    drop column appointment_id,
    drop column appointment_starts_at;

  create index on notifications (subject_id);
`;
