export const quoteCorrectionsMigration = `
  alter table home_care_requests add column is_total_corrected boolean not null default false;
  alter table payments add column is_superseded boolean not null default false;

  -- The payment protocol cannot cancel a charge, so one for an earlier total must not block the next.
  drop index payments_one_open_per_request;
  create unique index payments_one_open_per_request on payments (request_id, method)
    where status in ('pending', 'succeeded') and not is_superseded;
`;
