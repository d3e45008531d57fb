export const clinicalItemsMigration = `
  create type clinical_kind as enum ('medication', 'allergy', 'condition', 'immunization');

  create type clinical_status as enum (
    'active', 'unconfirmed', 'unknown', 'planned', 'scheduled', 'onHold', 'stopped', 'cancelled',
    'completed', 'expired', 'remission', 'inactive', 'resolved', 'refuted', 'enteredInError', 'notDone'
  );

  create type clinical_statement_type as enum (
    'noKnownAllergies', 'noKnownDrugAllergies', 'otherAbsence', 'familyHistory'
  );

  -- A medicine, allergy, condition or vaccine: a user's with profile_id, or the hospital's with patient_id.
  create table clinical_items (
    id uuid primary key,
    kind clinical_kind not null,
    profile_id uuid references profiles on delete cascade,
    patient_id uuid references patients,
    -- The key of a row of a collection.
    code text,
    name text not null,
    codings jsonb not null default '[]',
    -- As recorded, before the dates are applied.
    status clinical_status not null,
    -- Set when the row states something other than an item of the patient's own.
    statement_type clinical_statement_type,
    -- YYYY, YYYY-MM or YYYY-MM-DD.
    start_date text,
    end_date text,
    date_text text not null default '',
    dosage text not null default '',
    turkish_dosage text,
    reaction text not null default '',
    is_severe boolean not null default false,
    is_subpotent boolean not null default false,
    note text not null default '',
    release_at timestamptz,
    self_only boolean not null default false,
    created_at timestamptz not null,
    unique (code, kind),
    check ((profile_id is null) <> (patient_id is null))
  );
  create index on clinical_items (profile_id);
  create index on clinical_items (patient_id);
`;
