export type CityDataProblem =
  | 'unreadableFile'
  | 'truncatedFile'
  | 'unsortedFile'
  | 'cityNotCovered'
  | 'damagedPack'
  | 'outdatedPack';

/** A fault in a map file or pack that the operator can put right. The message says how. */
export class CityDataError extends Error {
  override readonly name = 'CityDataError';

  constructor(
    readonly code: CityDataProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
