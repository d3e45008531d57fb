export const homeCareMigration = `
  create type catalogue_item_type as enum (
    'labTest', 'labPackage', 'doctorVisit', 'nurseVisit', 'device', 'imaging'
  );
  create type home_care_type as enum (
    'labPackage', 'customPackage', 'formUpload', 'doctorVisit', 'nurseVisit', 'device', 'imaging'
  );
  create type home_care_status as enum (
    'awaitingQuote', 'awaitingPayment', 'submitted', 'confirmed', 'onTheWay', 'completed', 'cancelled'
  );
  create type time_window as enum ('morning', 'afternoon', 'evening');
  create type payment_method as enum ('gateway', 'settlement');
  create type payment_status as enum ('pending', 'succeeded', 'failed', 'refunded');

  create table catalogue_items (
    id uuid primary key default gen_random_uuid(),
    -- The back office collection and the code. A test and a package may have the same code.
    import_key text not null unique,
    type catalogue_item_type not null,
    code text not null,
    name text not null,
    description text not null,
    search_text text not null,
    -- Empty unless type is labPackage.
    test_codes text[] not null,
    -- Every price and amount is in minor units.
    price integer not null check (price >= 0),
    currency text not null,
    available boolean not null,
    unique (type, code)
  );
  create index on catalogue_items (type, search_text, id);

  create table home_care_requests (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    type home_care_type not null,
    status home_care_status not null,
    -- An array of LineItem. It is empty, and price is null, until a doctor's form is quoted.
    items jsonb not null,
    price integer,
    currency text,
    form_document_id uuid references documents on delete set null,
    address text not null,
    preferred_date date not null,
    time_window time_window not null,
    notes text not null,
    created_at timestamptz not null,
    check ((price is null) = (currency is null))
  );
  create index on home_care_requests (profile_id, created_at, id);
  create index on home_care_requests (status, created_at, id);
  create index on home_care_requests (form_document_id);

  create table home_care_status_changes (
    id bigint primary key generated always as identity,
    request_id uuid not null references home_care_requests on delete cascade,
    status home_care_status not null,
    note text not null,
    occurred_at timestamptz not null,
    unique (request_id, status)
  );

  create table payments (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    -- Null after account deletion. The payment stays, and is still reconciled and refunded.
    request_id uuid references home_care_requests on delete set null,
    method payment_method not null,
    status payment_status not null,
    amount integer not null check (amount > 0),
    currency text not null,
    reference text,
    checkout_url text,
    is_refund_due boolean not null default false check (not is_refund_due or status = 'succeeded'),
    refund_reference text,
    attempted_at timestamptz not null
  );
  create index on payments (request_id, sequence_number);
  create index on payments (id) where is_refund_due;
  -- Per method, because the back office can settle while an outage leaves a charge unresolved.
  create unique index payments_one_open_per_request on payments (request_id, method)
    where status in ('pending', 'succeeded');
`;
