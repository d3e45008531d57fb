// Triggers record each change that ends someone's access, whichever route, import or job makes it.
// features/restore/revocation.ts has the schema of `change`.
export const revocationsMigration = `
  create table revocations (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    -- Null once the journal has it. The row stays, to show that this database includes the change.
    change jsonb
  );
  create index on revocations (sequence_number) where change is not null;

  create function insert_revocation(type text, variadic fields text[]) returns void language sql as $$
    insert into revocations (change) values (jsonb_object(array['type', type] || fields));
  $$;

  create function record_profile_revocations() returns trigger language plpgsql as $$
  begin
    if new.consent_status = 'revoked'
      and (old.consent_status <> 'revoked' or old.revocation_cause is distinct from new.revocation_cause) then
      perform insert_revocation('consentRevoked', 'profileId', new.id::text, 'cause', new.revocation_cause::text);
    end if;
    if old.patient_id is not null and old.patient_id is distinct from new.patient_id then
      perform insert_revocation('patientUnlinked', 'profileId', new.id::text);
    end if;
    if new.is_removed and not old.is_removed then
      perform insert_revocation('relativeRemoved', 'profileId', new.id::text);
    end if;
    return null;
  end $$;

  create trigger record_revocations
    after update of consent_status, revocation_cause, patient_id, is_removed on profiles
    for each row execute function record_profile_revocations();

  create function record_user_revocations() returns trigger language plpgsql as $$
  begin
    if new.deletion_requested_at is not null and old.deletion_requested_at is null then
      perform insert_revocation('accountDeleted', 'userId', new.id::text);
    end if;
    if new.phone is distinct from old.phone and new.deletion_requested_at is null then
      perform insert_revocation('phoneChanged', 'userId', new.id::text, 'phone', new.phone);
    end if;
    if new.email <> old.email then
      perform insert_revocation('emailChanged', 'userId', new.id::text, 'email', new.email);
    end if;
    return null;
  end $$;

  create trigger record_revocations
    after update of deletion_requested_at, phone, email on users
    for each row execute function record_user_revocations();

  create function record_link_block() returns trigger language plpgsql as $$
  begin
    perform insert_revocation('linkBlocked', 'userId', new.user_id::text, 'identityNumber', new.identity_number);
    return null;
  end $$;

  create trigger record_revocations
    after insert on patient_link_blocks
    for each row execute function record_link_block();
`;
