import type {
  ConversationOptions,
  ConversationUnit,
  SubjectReference,
} from '@portal/contract/conversations';

/** The route parameters of a new conversation. Only a visit has a `unitId`. */
export type ConversationSubject = SubjectReference & { name: string; unitId?: string };

export function listSubjectUnits(
  options: ConversationOptions | undefined,
  { unitId }: ConversationSubject,
): ConversationUnit[] {
  return options?.units.filter(({ id }) => !unitId || id === unitId) ?? [];
}
