import { assertWithinLimit, createHl7Error } from '../hl7-error.ts';
import { groupSegments, requireSegment, type Message } from '../parsing/message.ts';
import type { Field, Segment } from '../parsing/segment.ts';
import { readTimeParts } from '../parsing/times.ts';
import type { Cell, TranslatedRow } from '../translated-row.ts';
import { readPatientNumber } from './patient-number.ts';

const MAX_MERGE_COUNT = 100;

// Identifier types in order of preference: national, passport, social security. NN has a country code.
const IDENTITY_TYPE_PATTERNS = [/^(NI|CZ|TCKN|NN[A-Z]{0,3})$/, /^PPN$/, /^SS$/];

export interface TranslatedPatient {
  patientNumber: Cell<string>;
  details: TranslatedRow;
}

export interface TranslatedMerge {
  survivor: TranslatedPatient;
  mergedPatientNumber: Cell<string>;
}

function buildCell(field: Field, value: string | undefined): Cell {
  return { value: field.isNull() ? '' : value || undefined, location: field.location };
}

function readName(pid: Segment): Cell {
  const field = pid.getField(5);
  const parts = [field.getComponent(2), field.getComponent(3), field.getSubcomponent(1, 1)];

  return buildCell(field, parts.filter(Boolean).join(' '));
}

/** The date is taken as written, because converting its time to another zone could change the day. */
function readBirthDate(pid: Segment): Cell {
  const field = pid.getField(7);
  return buildCell(field, readTimeParts(field)?.date);
}

function readIdentityNumber(pid: Segment): Cell {
  const identifiers = pid.listRepetitions(3).filter((field) => field.getComponent(1));
  const field = [
    ...IDENTITY_TYPE_PATTERNS.flatMap((pattern) =>
      identifiers.filter((identifier) => pattern.test(identifier.getCode(5))),
    ),
    pid.getField(19),
  ].find((identifier) => identifier.getComponent(1));

  return {
    value: field?.getComponent(1),
    location: (field ?? pid.getField(3)).location,
  };
}

/** A field with only phone numbers, or a placeholder such as "none", keeps the stored address. */
function readEmail(pid: Segment): Cell {
  // Version 2.7 replaces PID-13 by PID-40.
  const contacts = [...pid.listRepetitions(13), ...pid.listRepetitions(40)];

  for (const contact of contacts) {
    const value = [contact.getComponent(4), contact.getComponent(1)].find((text) =>
      text.includes('@'),
    );
    if (value) return { value, location: contact.location };
  }

  const isDeleted = contacts.some(
    (contact) => contact.isNull(4) || (contact.isNull() && contact.listComponents().length === 1),
  );
  return { value: isDeleted ? '' : undefined, location: pid.getField(13).location };
}

function readPatient(pid: Segment): TranslatedPatient {
  return {
    patientNumber: readPatientNumber(pid),
    details: {
      name: readName(pid),
      birthDate: readBirthDate(pid),
      identityNumber: readIdentityNumber(pid),
      email: readEmail(pid),
    },
  };
}

export function translatePatient({ segments }: Message): TranslatedPatient {
  return readPatient(requireSegment(segments, 'PID'));
}

export function translateMerges({ segments }: Message): TranslatedMerge[] {
  requireSegment(segments, 'PID');
  assertWithinLimit(groupSegments(segments, 'MRG').length, MAX_MERGE_COUNT, 'merges');

  return groupSegments(segments, 'PID').flatMap(({ first: pid, rest }) => {
    const mergeSegments = rest.filter(({ name }) => name === 'MRG');
    if (mergeSegments.length === 0)
      throw createHl7Error('segmentSequence', pid.location, 'Expected an MRG segment after it');

    return mergeSegments.map((mrg) => ({
      survivor: readPatient(pid),
      mergedPatientNumber: readPatientNumber(mrg),
    }));
  });
}
