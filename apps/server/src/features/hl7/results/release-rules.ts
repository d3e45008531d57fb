import { DAY_MS } from '@portal/contract/durations';
import { hasSelfOnlyLabel, hasWithholdingLabel } from '../../../fhir/security-labels.ts';
import { addMilliseconds } from '../../../time/instants.ts';
import type { Segment } from '../parsing/segment.ts';
import type { ReportState } from './report-state.ts';

type Release = 'immediate' | 'delayed' | 'withheld';

// HL7 table 0909, for OBX-26.
const RELEASE_BY_CATEGORY = new Map<string, { normal: Release; other: Release }>([
  ['', { normal: 'immediate', other: 'immediate' }],
  ['SIMM', { normal: 'immediate', other: 'immediate' }],
  ['SWNL', { normal: 'immediate', other: 'delayed' }],
  ['SID', { normal: 'delayed', other: 'delayed' }],
  ['SIDC', { normal: 'delayed', other: 'withheld' }],
]);

/** `SWTH`, `STBD` and every unknown category withhold the value. */
function getRelease(obx: Segment): Release {
  const releases = RELEASE_BY_CATEGORY.get(obx.getField(26).getCode());
  if (!releases) return 'withheld';

  return obx.getField(8).getCode() === 'N' ? releases.normal : releases.other;
}

export function isValueWithheld(obx: Segment): boolean {
  return getRelease(obx) === 'withheld';
}

/** A delayed value delays its whole report by one day. */
export function findReleaseTime(obxSegments: Segment[], reportedAt: string): string | undefined {
  const isDelayed = obxSegments.some((obx) => getRelease(obx) === 'delayed');
  return isDelayed ? addMilliseconds(new Date(reportedAt), DAY_MS) : undefined;
}

/** Reads ORC-28 and TXA-18. As in FHIR, a version without `R` does not lift `selfOnly`. */
export function readConfidentiality(
  segments: Segment[],
): Pick<ReportState, 'isWithheld' | 'selfOnly'> {
  if (segments.length === 0) return {};

  const labels = segments
    .flatMap((segment) => segment.listRepetitions(segment.name === 'TXA' ? 18 : 28))
    .map((field) => ({ code: field.getCode() }));
  return {
    isWithheld: hasWithholdingLabel(labels),
    selfOnly: hasSelfOnlyLabel(labels) || undefined,
  };
}
