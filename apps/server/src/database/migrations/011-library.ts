export const libraryMigration = `
  create type badge_rule_type as enum ('quizzesPassed', 'perfectScore');

  create table articles (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    -- Null lists the article in every language.
    language language,
    topic text not null,
    topic_search_text text not null,
    title text not null,
    title_search_text text not null,
    body text not null,
    excerpt text not null,
    search_text text not null,
    notice text,
    published_date date not null,
    withdrawn boolean not null
  );

  create table quizzes (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    article_id uuid references articles,
    language language,
    title text not null,
    title_search_text text not null,
    notice text,
    questions jsonb not null,
    revision text not null,
    withdrawn boolean not null
  );
  create index on quizzes (article_id);

  create table quiz_attempts (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    quiz_id uuid not null references quizzes,
    answers integer[] not null,
    score integer not null check (score between 0 and 100),
    taken_at timestamptz not null
  );
  create index on quiz_attempts (user_id, quiz_id, score);
  create index on quiz_attempts (quiz_id);

  create table badges (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    name text not null,
    turkish_name text not null,
    rule_type badge_rule_type not null,
    threshold integer not null check (threshold > 0),
    withdrawn boolean not null
  );

  create table user_badges (
    user_id uuid not null references users on delete cascade,
    badge_id uuid not null references badges,
    -- Null when the badge was published after the user had met its rule.
    attempt_id uuid references quiz_attempts on delete cascade,
    earned_at timestamptz not null,
    primary key (user_id, badge_id)
  );
  create index on user_badges (badge_id);
  create index on user_badges (attempt_id);
`;
