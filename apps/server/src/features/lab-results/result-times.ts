import { z } from 'zod';
import { dateTimeSchema } from '../../fhir/element-schemas.ts';
import type { LabEntry, LabIndex, PublishedResource } from './lab-schemas.ts';

const periodSchema = z.object({ start: dateTimeSchema });

const specimenSchema = z.object({
  resourceType: z.literal('Specimen'),
  collection: z
    .object({ collectedDateTime: dateTimeSchema, collectedPeriod: periodSchema.optional() })
    .optional(),
  receivedTime: dateTimeSchema,
});

const encounterSchema = z.object({ resourceType: z.literal('Encounter'), period: periodSchema });

/** The times that can date a report or an Observation. */
export interface ResultTimes {
  effective?: string;
  stored?: string | null;
  specimen?: string;
  issued?: string;
  encounter?: string;
}

function findSpecimenTime(
  index: LabIndex,
  entry: LabEntry,
  reference: string | undefined,
): string | undefined {
  const { collection, receivedTime } =
    index.findOtherResource(entry, reference, specimenSchema) ?? {};
  return collection?.collectedDateTime ?? collection?.collectedPeriod?.start ?? receivedTime;
}

export function readResultTimes(
  index: LabIndex,
  entry: LabEntry,
  resource: PublishedResource,
): ResultTimes {
  const { effectiveDateTime, effectiveInstant, effectivePeriod, specimen, issued, encounter } =
    resource;

  return {
    effective:
      effectiveDateTime ?? effectiveInstant ?? effectivePeriod?.start ?? effectivePeriod?.end,
    specimen: specimen
      .map(({ reference }) => findSpecimenTime(index, entry, reference))
      .find(Boolean),
    issued,
    encounter: index.findOtherResource(entry, encounter?.reference, encounterSchema)?.period.start,
  };
}

/**
 * Only `effective[x]` moves a stored result, because `issued` changes with each correction. The
 * encounter is last, because a hospital stay can start weeks before the test.
 */
export function selectResultTime(own: ResultTimes, parent: ResultTimes = {}): string | undefined {
  return (
    own.effective ??
    parent.effective ??
    own.stored ??
    own.specimen ??
    parent.stored ??
    parent.specimen ??
    own.issued ??
    parent.issued ??
    own.encounter ??
    parent.encounter
  );
}
