import { z } from 'zod';
import { attachmentElementSchema } from '../../fhir/attachments.ts';
import { createListSchema, referenceSchema } from '../../fhir/element-schemas.ts';
import type { ReceivedBundle } from '../../fhir/received-bundle.ts';
import type { DocumentEntry, DocumentIndex } from './document-reference-schemas.ts';

const fileElementsSchema = z.object({
  presentedForm: createListSchema(attachmentElementSchema),
  media: createListSchema(z.object({ link: referenceSchema.optional() })),
  derivedFrom: createListSchema(referenceSchema),
});
type FileElements = z.output<typeof fileElementsSchema>;

const resultSchema = fileElementsSchema.extend({ contained: createListSchema(z.unknown()) });

const contentSchema = z.object({
  content: createListSchema(z.object({ attachment: attachmentElementSchema })),
});

function listResults({ rows }: ReceivedBundle): FileElements[] {
  return rows
    .flatMap(({ item }) => item.resource ?? [])
    .filter(({ resourceType }) => ['DiagnosticReport', 'Observation'].includes(resourceType))
    .flatMap((resource) => resultSchema.safeParse(resource).data ?? [])
    .flatMap((result) => [
      result,
      ...result.contained.flatMap((resource) => fileElementsSchema.safeParse(resource).data ?? []),
    ]);
}

/**
 * Returns the entries that a report or an Observation of the bundle refers to, or whose attachment is
 * a report's `presentedForm`. Such a file is shown, withheld and retracted with that result.
 */
export function findResultFiles(bundle: ReceivedBundle, index: DocumentIndex): Set<DocumentEntry> {
  const results = listResults(bundle);

  const referencedEntries = results
    .flatMap(({ media, derivedFrom }) => [...media.map(({ link }) => link), ...derivedFrom])
    .flatMap((element) => index.findEntry('DocumentReference', element?.reference) ?? []);

  const forms = results.flatMap(({ presentedForm }) => presentedForm);
  const formSources = new Set(forms.flatMap(({ url, data }) => data ?? url ?? []));
  const repeatedEntries = index.listEntries('DocumentReference').filter(({ resource }) => {
    const { content = [] } = contentSchema.safeParse(resource).data ?? {};
    return content.some(({ attachment: { url, data } }) => formSources.has(data ?? url ?? ''));
  });

  return new Set([...referencedEntries, ...repeatedEntries]);
}
