import { assertWithinLimit, createHl7Error } from '../hl7-error.ts';
import { lookUpCode } from '../parsing/look-up-code.ts';
import { findSegment, groupSegments, requireSegment, type Message } from '../parsing/message.ts';
import type { Segment } from '../parsing/segment.ts';
import { readPatientNumber } from '../patients/patient-number.ts';
import type { Cell } from '../translated-row.ts';
import { getConceptKey, readConcept } from './coded-elements.ts';
import { readOrigins } from './read-origins.ts';
import { isUnverifiedValue, readNotes, type SentStatus } from './read-result.ts';
import { readValues } from './read-values.ts';
import { findReleaseTime, readConfidentiality } from './release-rules.ts';
import type { ConceptElement, TranslatedReport } from './report-state.ts';

const MAX_REPORT_COUNT = 100;
const MAX_VALUE_COUNT = 1000;
const MAX_STATE_LENGTH = 4_000_000;

// HL7 table 0123, for OBR-25.
const STATUS_BY_CODE: Record<string, SentStatus> = {
  O: 'partial',
  S: 'partial',
  I: 'partial',
  N: 'partial',
  A: 'partial',
  R: 'unverified',
  P: 'preliminary',
  M: 'preliminary',
  F: 'final',
  C: 'corrected',
  X: 'cancelled',
  D: 'entered-in-error',
  W: 'entered-in-error',
};

// The sections of HL7 table 0074 that are neither a laboratory nor imaging.
const OTHER_SECTIONS = [
  'AU',
  'CTH',
  'EC',
  'EN',
  'ICU',
  'NRS',
  'OT',
  'PF',
  'PHR',
  'PHY',
  'PT',
  'RC',
  'RT',
];

interface Order {
  patientNumber: Cell<string>;
  key: string;
  code: ConceptElement;
  pv1: Segment | undefined;
  orc: Segment | undefined;
  obr: Segment;
  details: Segment[];
}

export function readFacility({ segments }: Message): string {
  const msh = requireSegment(segments, 'MSH');
  return msh.getField(4).getComponent(1) || msh.getField(3).getComponent(1);
}

/** The segments that precede an OBR and apply to it. */
type OrderContext = Partial<Record<'pid' | 'pv1' | 'orc', Segment>>;

function createOrder({ pid, pv1, orc }: OrderContext, obr: Segment): Order {
  if (!pid)
    throw createHl7Error('segmentSequence', obr.location, 'Expected a PID segment before it');

  const orderNumber = [obr.getField(3), orc?.getField(3)].find((field) => field?.getComponent(1));
  if (!orderNumber)
    throw createHl7Error(
      'missingField',
      obr.getField(3).location,
      'Expected the filler order number',
    );

  const code = readConcept(obr.getField(4));
  if (!code)
    throw createHl7Error('missingField', obr.getField(4).location, 'Expected a code or a name');

  // The susceptibility panels of one culture differ only in OBR-26, which names the organism.
  const parentResult = obr.getField(26);
  const key = JSON.stringify([
    orderNumber.getComponent(1),
    orderNumber.getComponent(2),
    getConceptKey(code),
    parentResult.getSubcomponent(1, 1),
    parentResult.getComponent(2),
  ]);
  const text = [code.text, parentResult.getComponent(3)].filter(Boolean).join(': ');

  return {
    patientNumber: readPatientNumber(pid),
    key: `report/${key}`,
    code: { ...code, text },
    pv1,
    orc,
    obr,
    details: [],
  };
}

function listOrders(segments: Segment[]): Order[] {
  const orders: Order[] = [];
  let context: OrderContext = {};
  let order: Order | undefined;

  for (const segment of segments) {
    if (segment.name === 'PID') {
      context = { pid: segment };
      order = undefined;
    } else if (segment.name === 'PV1') {
      context.pv1 = segment;
    } else if (segment.name === 'ORC') {
      context.orc = segment;
      order = undefined;
    } else if (segment.name === 'OBR') {
      order = createOrder(context, segment);
      orders.push(order);
    } else if (order) {
      order.details.push(segment);
    } else if (context.orc && segment.name === 'OBX') {
      throw createHl7Error(
        'segmentSequence',
        segment.location,
        'Expected an OBR segment after ORC',
      );
    }
  }
  return orders;
}

function readOrderNotes({ details }: Order): string {
  const firstResultIndex = details.findIndex(({ name }) => name === 'OBX');
  return readNotes(firstResultIndex < 0 ? details : details.slice(0, firstResultIndex));
}

/** The import prefers a specific section, such as RAD, to LAB. */
function readCategoryCodes(obr: Segment): string[] | undefined {
  const section = obr.getField(24).getCode();
  if (!section) return undefined;

  return OTHER_SECTIONS.includes(section) ? [section] : [section, 'LAB'];
}

/** `orders` has several items when the sender repeats the OBR of `firstOrder` for each value. */
function translateReport(message: Message, firstOrder: Order, orders: Order[]): TranslatedReport {
  const { timeReader, sentAt } = message;
  const { patientNumber, key, code, obr, details } = firstOrder;
  const times = { reportedAt: timeReader.readTime(obr.getField(22)), sentAt };
  const reportStatus = lookUpCode(STATUS_BY_CODE, obr.getField(25));

  const obxGroups = orders.flatMap((order) => groupSegments(order.details, 'OBX'));
  const obxSegments = obxGroups.map(({ first }) => first);
  const orcSegments = orders.flatMap(({ orc }) => orc ?? []);
  const { valueLocations, ...content } = readValues(obxGroups, { timeReader, times, reportStatus });
  const note = [...new Set(orders.map(readOrderNotes))].join('\n').trim() || undefined;
  const isRemoval = reportStatus === 'entered-in-error' || reportStatus === 'cancelled';
  const hasOnlyUnverifiedValues = valueLocations.size === 0 && obxSegments.some(isUnverifiedValue);
  const isUnverified = reportStatus === 'unverified' || (hasOnlyUnverifiedValues && !isRemoval);

  const state = {
    ...times,
    ...content,
    ...readConfidentiality(orcSegments),
    ...(!isUnverified && { status: reportStatus ?? 'unknown', note }),
    code,
    categoryCodes: readCategoryCodes(obr),
    collectedAt:
      timeReader.readTime(obr.getField(7)) ??
      timeReader.readTime(findSegment(details, 'SPM')?.getField(17)),
    facility: readFacility(message),
    releaseAt: findReleaseTime(obxSegments, times.reportedAt ?? sentAt),
  };

  const sourceSegments = orders.flatMap((order) => [order.pv1, order.orc, order.obr]);
  const origins = readOrigins([...new Set(sourceSegments)].flatMap((segment) => segment ?? []));

  return {
    patientNumber,
    key,
    state: { ...state, origins },
    location: obr.location,
    valueLocations,
  };
}

export function translateReports(message: Message): TranslatedReport[] {
  requireSegment(message.segments, 'OBR');

  const ordersByReport = Map.groupBy(listOrders(message.segments), ({ patientNumber, key }) =>
    JSON.stringify([patientNumber.value, key]),
  );
  assertWithinLimit(ordersByReport.size, MAX_REPORT_COUNT, 'reports');

  const reports = [...ordersByReport.values()].flatMap((orders) =>
    orders[0] ? translateReport(message, orders[0], orders) : [],
  );
  const valueCount = reports
    .flatMap(({ state }) => state.values)
    .reduce((count, { observations, files }) => count + observations.length + files.length, 0);
  assertWithinLimit(valueCount, MAX_VALUE_COUNT, 'values');

  // The FHIR import limits each text, but a report that is not yet published is stored without it.
  const { length } = JSON.stringify(reports, (key, value: unknown) =>
    key === 'data' ? undefined : value,
  );
  assertWithinLimit(length, MAX_STATE_LENGTH, 'characters outside its files');

  return reports;
}
