import { MAX_DOCUMENT_IMPORT_BYTES } from './documents.ts';
import { importQuerySchema } from './dry-run.ts';
import { restrictionQueryFields } from './record-restrictions.ts';
import { defineRoute } from './route.ts';

export const HL7_MEDIA_TYPE = 'x-application/hl7-v2+er7';

const hl7QuerySchema = importQuerySchema.extend(restrictionQueryFields);

export const hl7Routes = {
  receiveHl7Messages: defineRoute({
    method: 'POST',
    path: '/v1/back-office/hl7-messages',
    summary: `Apply one HL7 v2 message or a batch, sent as ${HL7_MEDIA_TYPE}, and return an ACK for each message`,
    access: 'backOffice',
    recordKind: 'hospitalRecords',
    query: hl7QuerySchema,
    maxBodyBytes: MAX_DOCUMENT_IMPORT_BYTES,
  }),
};
