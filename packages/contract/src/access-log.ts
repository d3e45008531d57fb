import { z } from 'zod';
import {
  calendarDateSchema,
  codeSchema,
  createTextSchema,
  instantSchema,
  profileParamsSchema,
  type Language,
} from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { recordKindSchema } from './record-kinds.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

export const ACCESS_LOG_RETENTION_YEARS = 2;

/** `clinician` is the holder of a doctor's call link. A doctor in the console is `staff`. */
const loggedActorKindSchema = z.enum(['caregiver', 'staff', 'clinician', 'integration']);
export type LoggedActorKind = z.infer<typeof loggedActorKindSchema>;

const accessLogEntrySchema = z.object({
  id: z.string(),
  occurredAt: instantSchema.describe('For repeated reads within an hour, the time of the first.'),
  actorKind: loggedActorKindSchema,
  actorName: z.string(),
  action: z.enum(['read', 'change']),
  recordKind: recordKindSchema,
});
export type AccessLogEntry = z.infer<typeof accessLogEntrySchema>;

/** `people` is `family` and `staff` together. */
export const actorGroupSchema = z.enum(['people', 'family', 'staff', 'system']);
export type ActorGroup = z.infer<typeof actorGroupSchema>;

const accessLogQuerySchema = pageQuerySchema.extend({ actorGroup: actorGroupSchema.optional() });
export type AccessLogQuery = z.output<typeof accessLogQuerySchema>;

const auditEntrySchema = accessLogEntrySchema.extend({
  actorName: z.string().nullable().describe('Null for the API key and for a deleted account.'),
  route: z.string().describe('The method and path pattern of the request.'),
  isConfidential: z.boolean().describe('True when the entry could reveal a confidential unit.'),
  patient: z
    .object({
      name: z.string(),
      patientNumber: z.string().nullable().describe('Null for a profile that was not linked.'),
    })
    .nullable()
    .describe('Null when `isConfidential` is true, and after a deletion or a retraction.'),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditQuerySchema = accessLogQuerySchema.extend({
  patientNumber: codeSchema.optional().describe('Matches no confidential entry.'),
  search: createTextSchema(MAX_SEARCH_LENGTH).optional().describe("Parts of the actor's name."),
  lastDate: calendarDateSchema.optional().describe('Omits the entries of later days.'),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

const UNNAMED_ACTORS: Record<Language, { integration: string; deletedAccount: string }> = {
  en: { integration: 'Hospital computer system', deletedAccount: 'Deleted account' },
  tr: { integration: 'Hastane bilgi sistemi', deletedAccount: 'Silinmiş hesap' },
};

export function formatActorName(
  { actorKind, actorName }: Pick<AuditEntry, 'actorKind' | 'actorName'>,
  language: Language,
): string {
  const { integration, deletedAccount } = UNNAMED_ACTORS[language];
  return actorName ?? (actorKind === 'integration' ? integration : deletedAccount);
}

export const accessLogRoutes = {
  listAccessLog: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/access-log',
    summary: "List who read or changed the account holder's data, latest first",
    access: 'profile',
    isSelfOnly: true,
    params: profileParamsSchema,
    query: accessLogQuerySchema,
    response: createPageSchema(accessLogEntrySchema),
  }),
  listAuditEntries: defineRoute({
    method: 'GET',
    path: '/v1/back-office/access-log',
    summary: 'List the access log of all patients, latest first',
    access: 'backOffice',
    roles: ['administrator'],
    recordKind: 'accessLog',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
};
