import type { FieldLocation } from '../hl7-error.ts';
import type { SegmentGroup } from '../parsing/message.ts';
import type { TimeReader } from '../parsing/times.ts';
import { getConceptKey } from './coded-elements.ts';
import { isContinuation, readEmbeddedFiles } from './read-embedded-files.ts';
import {
  convertResult,
  hasEmbeddedFile,
  isFinalization,
  isText,
  readResult,
  type Result,
  type SentStatus,
} from './read-result.ts';
import { isValueWithheld } from './release-rules.ts';
import type {
  Finalization,
  ObservationElements,
  ResultValue,
  ResultVersion,
} from './report-state.ts';

interface ValueContext {
  timeReader: TimeReader;
  times: Pick<ResultVersion, 'reportedAt' | 'sentAt'>;
  reportStatus: SentStatus | undefined;
}

/** A text is often sent as one OBX per line. */
function joinLines(observations: ObservationElements[]): ObservationElements[] {
  const [first] = observations;
  const isOneText = observations.every(
    ({ valueString, effectiveDateTime = first?.effectiveDateTime }) =>
      valueString !== undefined && effectiveDateTime === first?.effectiveDateTime,
  );
  if (!first || !isOneText) return observations;

  const interpretations = observations.flatMap(({ interpretation = [] }) => interpretation);
  return [
    {
      ...first,
      valueString: observations.map(({ valueString }) => valueString).join('\n'),
      note: observations.flatMap(({ note = [] }) => note),
      interpretation: [
        ...new Map(interpretations.map((concept) => [getConceptKey(concept), concept])).values(),
      ],
    },
  ];
}

function buildValue(key: string, sentResults: Result[], context: ValueContext): ResultValue {
  // A message can remove a value and send its replacement.
  const results = sentResults.filter(({ status }) => status !== 'entered-in-error');
  const status = results[0]?.status ?? 'entered-in-error';
  const emptyValue = { ...context.times, key, status, observations: [], files: [] };
  if (results.some(({ obx }) => isValueWithheld(obx))) return { ...emptyValue, isWithheld: true };

  const observations = results
    .filter((result) => !hasEmbeddedFile(result))
    .map((result) => convertResult(result, context.timeReader));

  return {
    ...emptyValue,
    isText: results.every(isText),
    observations: joinLines(observations),
    files: readEmbeddedFiles(results.filter(hasEmbeddedFile).map(({ obx }) => obx)),
  };
}

/** Gives the chunks of one file the same key, because some senders number them in OBX-4. */
function joinFileChunks(results: Result[]): Result[] {
  const joinedResults: Result[] = [];
  let fileStart: Result | undefined;

  for (const result of results) {
    const isChunk =
      fileStart !== undefined &&
      hasEmbeddedFile(result) &&
      getConceptKey(result.code) === getConceptKey(fileStart.code) &&
      isContinuation(result.obx.getField(5), fileStart.obx.getField(5));
    if (!isChunk) fileStart = hasEmbeddedFile(result) ? result : undefined;

    joinedResults.push({ ...result, key: (fileStart ?? result).key });
  }
  return joinedResults;
}

/** Returns the `line` of each value that has one, by its key. */
function findNumberedLines(results: Result[]): Map<string, ResultValue['line']> {
  const lineByKey = new Map<string, ResultValue['line']>();
  const linesByTextKey = Map.groupBy(results.filter(isText), ({ code }) => getConceptKey(code));

  for (const [textKey = '', lines] of linesByTextKey) {
    const isNumbered = lines.every(
      ({ obx }, index) => obx.getField(4).getCode() === `${index + 1}`,
    );
    if (!isNumbered || lines.length < 2) continue;

    // A message with a removal can be a part of the text, so it does not give the length.
    const hasRemoval = lines.some(({ status }) => status === 'entered-in-error');
    const count = hasRemoval ? undefined : lines.length;

    for (const [index, { key }] of lines.entries())
      lineByKey.set(key, { textKey, number: index + 1, count });
  }
  return lineByKey;
}

/** Reads the OBX groups of one report. */
export function readValues(
  obxGroups: SegmentGroup[],
  context: ValueContext,
): {
  values: ResultValue[];
  finalizations: Finalization[];
  valueLocations: Map<string, FieldLocation>;
} {
  const allResults = joinFileChunks(
    obxGroups.flatMap((group) => readResult(group, context.reportStatus)),
  );
  const lineByKey = findNumberedLines(allResults);
  const values: ResultValue[] = [];
  const finalizations: Finalization[] = [];

  for (const [key, results] of Map.groupBy(allResults, (result) => result.key)) {
    if (results.every(isFinalization)) {
      const note = results[0]?.note || undefined;
      finalizations.push({ ...context.times, key, status: 'final', note });
    } else {
      values.push({ ...buildValue(key, results, context), line: lineByKey.get(key) });
    }
  }

  const valueLocations = new Map(
    allResults.toReversed().map(({ key, obx }) => [key, obx.location]),
  );
  return { values, finalizations, valueLocations };
}
