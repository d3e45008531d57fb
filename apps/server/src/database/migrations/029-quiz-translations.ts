export const quizTranslationsMigration = `
  alter table quizzes add column translation_of text;

  -- The examples of version 1 mark a quiz's language in its code, as in HANDS-QUIZ-EN.
  update quizzes set translation_of = originals.code
  from quizzes as originals
  where quizzes.language = 'tr' and originals.language = 'en'
    and substring(quizzes.code from '(?i)^(.+)[-_]tr$') = substring(originals.code from '(?i)^(.+)[-_]en$');

  -- Deferred, so that an import reports an unknown code with its row before the constraint fails.
  alter table quizzes
    add foreign key (translation_of) references quizzes (code) deferrable initially deferred;
  create index on quizzes (translation_of);
`;
