import type { CodeScope } from '../../access/verification-codes.ts';
import type { Challenge } from './challenge-repository.ts';

export function buildSignInCodeScope({ id, phone }: Challenge): CodeScope {
  return { purpose: 'signIn', subjectId: id, target: phone, owner: { challengeId: id } };
}
