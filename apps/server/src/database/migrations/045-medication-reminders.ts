export const medicationRemindersMigration = `
  create table medication_reminders (
    profile_id uuid not null references profiles on delete cascade,
    medication_id uuid not null references clinical_items on delete cascade,
    -- HH:MM on the phone's clock.
    times text[] not null,
    weekdays integer[] not null,
    end_date date,
    changed_at timestamptz not null,
    primary key (profile_id, medication_id)
  );
  create index on medication_reminders (medication_id);

  -- A cleared row stays, so that a repeated request cannot restore the earlier status.
  create type dose_status as enum ('taken', 'skipped', 'cleared');

  create table doses (
    profile_id uuid not null references profiles on delete cascade,
    medication_id uuid not null references clinical_items on delete cascade,
    date date not null,
    time text not null,
    status dose_status not null,
    is_correction boolean not null,
    recorded_at timestamptz not null,
    primary key (medication_id, date, time, profile_id)
  );
  create index on doses (profile_id);
`;
