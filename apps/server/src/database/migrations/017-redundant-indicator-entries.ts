export const redundantIndicatorEntriesMigration = `
  -- True for a copy of another sample, and for a step total below the largest of its day.
  -- indicator_days omits such an entry until the entry that counts is removed.
  alter table indicator_entries add column is_redundant boolean not null default false;

  update indicator_entries set is_redundant = true
  from (
    select profile_id, id, row_number() over (
      partition by profile_id, local_date order by value desc, source, id
    ) as rank
    from indicator_entries where type = 'steps'
    union all
    select profile_id, id, row_number() over (
      partition by type, profile_id, measured_at, value, diastolic order by id
    )
    from indicator_entries where type <> 'steps' and source = 'healthStore'
  ) as ranked
  where rank > 1 and ranked.profile_id = indicator_entries.profile_id and ranked.id = indicator_entries.id;

  -- Equals deriveUuid.
  create function derive_uuid(key text) returns uuid language sql stable
  return overlay(
    overlay(left(encode(sha256(convert_to(key, 'UTF8')), 'hex'), 32) placing '8' from 13)
    placing '8' from 17
  )::uuid;

  -- Keeps a step total that the user has edited from being imported again under a phone's own id.
  insert into indicator_tombstones (profile_id, entry_id)
  select profile_id, id from indicator_entries
  where type = 'steps' and source = 'manual' and id = derive_uuid('sample:steps:' || left(local_instant, 10));

  delete from indicator_entries as bmi
  using indicator_entries as weight
  where weight.type = 'weight' and weight.is_redundant
    and bmi.profile_id = weight.profile_id and bmi.id = derive_uuid('bmi:' || weight.id);

  -- The height and the rounding are those of buildBmiRows and calculateBmi.
  with weights as (
    select profile_id, id, value, local_date,
      measured_at = max(measured_at) over (partition by profile_id) as is_latest
    from indicator_entries where type = 'weight' and not is_redundant
  ), heights as not materialized (
    select profile_id, id, value, local_date, measured_at
    from indicator_entries where type = 'height' and not is_redundant
  ), expected as materialized (
    select profile_id, derive_uuid('bmi:' || id) as id,
      floor(floor(value * 1000 + 0.5) * 100 / height_cm ^ 2 + 0.5) / 10 as value
    from weights
    cross join lateral (
      select coalesce(
        (
          select value from heights
          where profile_id = weights.profile_id and (is_latest or local_date <= weights.local_date)
          order by measured_at desc, id desc limit 1
        ),
        (select value from heights where profile_id = weights.profile_id order by measured_at, id limit 1)
      ) as height_cm
    ) as height
  )
  update indicator_entries as bmi set value = expected.value
  from expected
  where bmi.type = 'bmi' and bmi.profile_id = expected.profile_id and bmi.id = expected.id
    and bmi.value <> expected.value;

  drop function derive_uuid;

  delete from indicator_days where type = 'bmi';
  delete from indicator_days where (profile_id, type, local_date) in (
    select profile_id, type, local_date from indicator_entries where is_redundant
  );

  insert into indicator_days
  select
    profile_id, type, local_date, count(*),
    sum(value), min(value), max(value), sum(diastolic), min(diastolic), max(diastolic)
  from indicator_entries as entry
  where not is_redundant and not exists (
    select from indicator_days
    where profile_id = entry.profile_id and type = entry.type and local_date = entry.local_date
  )
  group by profile_id, type, local_date;
`;
