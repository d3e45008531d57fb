import type { Language } from '@portal/contract/fields';
import { PASSING_SCORE, PERFECT_SCORE, type Badge } from '@portal/contract/quizzes';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildLocalizedText } from '../../database/localized-text.ts';
import { buildOriginalCode } from './quiz-repository.ts';

/** Counts the distinct quizzes in which `userId` has met the rule of the current `badges` row. */
function buildQuizCount(userId: string): RawBuilder<number> {
  return sql`(
    select count(distinct ${buildOriginalCode('quizzes')})::integer
    from quiz_attempts join quizzes on quizzes.id = quiz_id
    where quiz_attempts.user_id = ${userId} and score >= case badges.rule_type
      when 'quizzesPassed' then ${sql.lit(PASSING_SCORE)}
      when 'perfectScore' then ${sql.lit(PERFECT_SCORE)}
    end
  )`;
}

/** Awards each badge whose rule the user meets. The primary key keeps the first award. */
export async function awardBadges(
  database: Database,
  { userId, attemptId, earnedAt }: { userId: string; attemptId: string | null; earnedAt: string },
): Promise<void> {
  // Concurrent inserts in different orders could deadlock.
  await sql`
    insert into user_badges (user_id, badge_id, attempt_id, earned_at)
    select ${userId}::uuid, id, ${attemptId}::uuid, ${earnedAt}::timestamptz from badges
    where not withdrawn and threshold <= ${buildQuizCount(userId)}
    order by id
    on conflict do nothing
  `.execute(database);
}

/** A withdrawn badge is listed only for the users who have earned it. */
export function listBadges(
  database: Database,
  userId: string,
  language: Language,
): Promise<(Badge & { attemptId: string | null })[]> {
  return database
    .selectFrom('badges')
    .leftJoin('userBadges', (join) =>
      join.onRef('userBadges.badgeId', '=', 'badges.id').on('userBadges.userId', '=', userId),
    )
    .select(['id', 'ruleType', 'threshold', 'earnedAt', 'attemptId'])
    .select(buildLocalizedText('badges', 'name', sql.lit(language)).as('name'))
    .select(sql<number>`least(threshold, ${buildQuizCount(userId)})`.as('progress'))
    .where(sql<boolean>`(not withdrawn or earned_at is not null)`)
    .orderBy('threshold')
    .orderBy('ruleType')
    .orderBy('code')
    .execute();
}
