import { type ErrorCode, type FieldFault, type TextValues, errorTexts } from '@fleet/contracts';

/** A refusal that the caller can understand. Its code decides the status and the text. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly values?: TextValues,
    readonly fields?: FieldFault[],
  ) {
    super(code);
    this.status = errorTexts[code].status;
  }

  /** A refusal that a form shows beside one field. */
  static atField(path: string, code: ErrorCode, values?: TextValues): ApiError {
    return new ApiError(code, values, [{ path, code, values }]);
  }
}

/** For reads scoped to the caller: what is someone else's looks the same as what is missing. */
export function orNotFound<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new ApiError('notFound');
  return row;
}
