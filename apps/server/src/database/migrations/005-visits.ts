export const visitsMigration = `
  create type follow_up_status as enum ('planned', 'done', 'missed');

  create table visits (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    patient_id uuid not null references patients,
    unit_id uuid not null references units,
    doctor_id uuid not null references doctors,
    appointment_id uuid references appointments on delete set null,
    visited_at timestamptz not null,
    summary text not null,
    search_text text not null
  );
  create index on visits (patient_id, visited_at, id);
  create index on visits (unit_id);
  create index on visits (doctor_id);
  create index on visits (appointment_id);

  create table follow_ups (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    visit_id uuid not null references visits on delete cascade,
    due_date date not null,
    description text not null,
    status follow_up_status not null
  );
  create index on follow_ups (visit_id);
`;
