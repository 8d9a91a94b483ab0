/** The PDF could not be made, as opposed to a report that could not be saved or shared. */
export class PdfError extends Error {
  constructor(cause: unknown) {
    super('The PDF could not be generated.', { cause });
    this.name = 'PdfError';
  }
}

/** For `promise.catch(throwPdfError)`. */
export function throwPdfError(cause: unknown): never {
  throw new PdfError(cause);
}
