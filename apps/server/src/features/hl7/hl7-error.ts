import { ApiError } from '@portal/contract/errors';

/** The conditions of HL7 table 0357 that an ACK can report. */
export const ERROR_CONDITIONS = {
  accepted: { code: '0', text: 'Message accepted' },
  segmentSequence: { code: '100', text: 'Segment sequence error' },
  missingField: { code: '101', text: 'Required field missing' },
  invalidValue: { code: '102', text: 'Data type error' },
  unknownCode: { code: '103', text: 'Table value not found' },
  valueTooLong: { code: '104', text: 'Value too long' },
  unsupportedProcessingId: { code: '202', text: 'Unsupported processing id' },
  unsupportedVersion: { code: '203', text: 'Unsupported version id' },
  unknownKey: { code: '204', text: 'Unknown key identifier' },
};
export type ErrorCondition = keyof typeof ERROR_CONDITIONS;

export interface FieldLocation {
  segmentName: string;
  /** The 1-based index among the message's segments that have this name. */
  sequence: number;
  /** Undefined for the segment as a whole. */
  fieldNumber?: number;
}

/** The content of one ERR segment. */
export interface ErrorDetail {
  condition: ErrorCondition;
  location: FieldLocation;
  message: string;
}

export const HEADER_LOCATION: FieldLocation = { segmentName: 'MSH', sequence: 1 };

/** Refuses one message because of its content, so sending it again cannot help by itself. */
export class Hl7Error extends ApiError {
  readonly details: ErrorDetail[];

  constructor(details: ErrorDetail[]) {
    super('invalid_import', details.map(({ message }) => message).join('; '));
    this.name = 'Hl7Error';
    this.details = details;
  }
}

export function createHl7Error(
  condition: ErrorCondition,
  location: FieldLocation,
  message: string,
): Hl7Error {
  return new Hl7Error([{ condition, location, message }]);
}

export function assertWithinLimit(count: number, maxCount: number, itemName: string): void {
  if (count > maxCount)
    throw createHl7Error(
      'valueTooLong',
      HEADER_LOCATION,
      `The message exceeds ${maxCount} ${itemName}`,
    );
}
