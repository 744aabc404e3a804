/** Why card data could not be downloaded or saved. `strings/failures` puts each into words. */
export type Failure =
  | { reason: 'offline' }
  | { reason: 'unreachable' }
  | { reason: 'timeout' }
  | { reason: 'rateLimited'; retryAt: number }
  | { reason: 'refused'; status: number }
  | { reason: 'signInPage' }
  | { reason: 'badAnswer' }
  | { reason: 'endlessPages' }
  | { reason: 'foreignPage' }
  | { reason: 'noCards' }
  | { reason: 'corrupt'; skipped: number; total: number }
  | { reason: 'storage' };

export class DownloadError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, cause?: unknown) {
    super(failure.reason, { cause });
    this.failure = failure;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof DownloadError ? error.failure : { reason: 'badAnswer' };
}

const MOST_SKIPPED = 0.05;

/** A few bad records are skipped. More than that, and the rest cannot be trusted either. */
export function rejectIfCorrupt(skipped: number, total: number): void {
  if (skipped > total * MOST_SKIPPED)
    throw new DownloadError({ reason: 'corrupt', skipped, total });
}
