import type { InputErrorKind } from '@portal/contract/errors';

const MAX_QUOTED_LENGTH = 60;

/** A CSV cell or a JSON string is ambiguous or does not have its field's type. */
export class CellError extends Error {
  readonly kind: InputErrorKind;

  constructor(kind: InputErrorKind, text: string, cause: string) {
    super(`"${text.slice(0, MAX_QUOTED_LENGTH)}" ${cause}`);
    this.kind = kind;
  }
}
