import { DownloadError } from '@/domain/failure';
import { describeFailure } from '@/strings/failures';

/** Runs a script, and ends it with a sentence and a non-zero status if it fails. */
export function run(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error instanceof DownloadError ? describeFailure(error.failure) : error.message);
    process.exitCode = 1;
  });
}
