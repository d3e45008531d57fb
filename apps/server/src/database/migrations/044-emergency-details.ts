export const emergencyDetailsMigration = `
  create type blood_group as enum ('A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-');

  create table emergency_details (
    profile_id uuid primary key references profiles on delete cascade,
    blood_group blood_group,
    contact_name text,
    contact_phone text,
    has_no_known_allergies boolean not null default false,
    check ((contact_name is null) = (contact_phone is null))
  );
`;
