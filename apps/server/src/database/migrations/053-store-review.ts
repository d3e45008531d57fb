export const storeReviewMigration = `
  create table reviewer_codes (
    is_only_row boolean primary key default true check (is_only_row),
    code_hash text not null,
    expires_at timestamptz not null
  );

  -- Ends a session before its usual lifetime.
  alter table sessions add column expires_at timestamptz;

  alter table users add column is_reviewer boolean not null default false;
  create unique index users_one_reviewer on users (is_reviewer)
    where is_reviewer and deletion_requested_at is null;

  -- It backs up the checks of every statement that links a profile.
  create function refuse_reviewer_link() returns trigger language plpgsql as $$
  begin
    if (select is_reviewer from users where id = new.owner_user_id) then
      raise exception 'A profile of the reviewer account cannot have a patient_id';
    end if;
    return new;
  end $$;

  create trigger refuse_reviewer_link before insert or update of patient_id on profiles
  for each row when (new.patient_id is not null) execute function refuse_reviewer_link();
`;
