const MAX_QUOTED_LENGTH = 60;

/** The text of a CSV cell is ambiguous or does not have its column's type. */
export class CellError extends Error {
  constructor(text: string, cause: string) {
    super(`"${text.slice(0, MAX_QUOTED_LENGTH)}" ${cause}`);
  }
}
