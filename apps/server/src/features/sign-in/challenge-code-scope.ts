import type { CodeScope } from '../../access/verification-codes.ts';
import type { Challenge } from './challenge-repository.ts';

export function buildChallengeCodeScope({ id, purpose, phone }: Challenge): CodeScope {
  return { purpose, subjectId: id, target: phone, owner: { challengeId: id } };
}
