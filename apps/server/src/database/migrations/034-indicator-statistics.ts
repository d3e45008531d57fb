export const indicatorStatisticsMigration = `
  create type meal_context as enum ('fasting', 'beforeMeal', 'afterMeal');
  alter table indicator_entries add column meal_context meal_context;

  -- Limits are inclusive, and null is no limit. For bloodPressure, min and max are systolic.
  create table indicator_targets (
    profile_id uuid not null references profiles on delete cascade,
    type indicator_type not null,
    min double precision,
    max double precision,
    diastolic_min double precision,
    diastolic_max double precision,
    primary key (profile_id, type),
    check (num_nonnulls(min, max, diastolic_min, diastolic_max) > 0)
  );

  alter table indicator_days
    add column morning_count integer not null default 0,
    add column morning_value_sum double precision,
    add column morning_diastolic_sum double precision,
    add column evening_count integer not null default 0,
    add column evening_value_sum double precision,
    add column evening_diastolic_sum double precision,
    add column out_of_target_count integer not null default 0;

  -- The hours are those of DAY_PART_HOURS.
  update indicator_days as stored set
    morning_count = totals.morning_count,
    morning_value_sum = totals.morning_value_sum,
    morning_diastolic_sum = totals.morning_diastolic_sum,
    evening_count = totals.evening_count,
    evening_value_sum = totals.evening_value_sum,
    evening_diastolic_sum = totals.evening_diastolic_sum
  from (
    select
      profile_id, type, local_date,
      count(*) filter (where local_hour between 4 and 11) as morning_count,
      sum(value) filter (where local_hour between 4 and 11) as morning_value_sum,
      sum(diastolic) filter (where local_hour between 4 and 11) as morning_diastolic_sum,
      count(*) filter (where local_hour between 17 and 23) as evening_count,
      sum(value) filter (where local_hour between 17 and 23) as evening_value_sum,
      sum(diastolic) filter (where local_hour between 17 and 23) as evening_diastolic_sum
    from indicator_entries
    cross join lateral (select substr(local_instant, 12, 2)::integer as local_hour) as local_time
    where not is_redundant
    group by profile_id, type, local_date
  ) as totals
  where (stored.profile_id, stored.type, stored.local_date)
    = (totals.profile_id, totals.type, totals.local_date);
`;
