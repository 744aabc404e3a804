import type { Page } from '@playwright/test';

/** Milliseconds to the first frame after an input, and to the frame that shows its new results. */
export type PaintTimes = { tap: number; results: number };

/** A player's pause between taps, in which the app's background work can finish. */
const PAUSE_MS = 150;

/**
 * Times from the finger lifting, or the key going down. Results that have not changed within
 * `patienceMs` are taken to be those of the first frame.
 */
export async function timeToPaint(
  page: Page,
  act: () => Promise<void>,
  patienceMs: number,
): Promise<PaintTimes> {
  await page.waitForTimeout(PAUSE_MS);
  const probe = await page.evaluateHandle(() => ({
    input: new Promise<Event>((resolve) => {
      addEventListener('pointerup', resolve, { capture: true, once: true });
      addEventListener('keydown', resolve, { capture: true, once: true });
    }),
    // The tally is drawn in the same commit as the rows.
    tally(): string {
      return [...document.querySelectorAll('[aria-label*=castable]')]
        .map((count) => count.ariaLabel)
        .join();
    },
    // A message sent from a frame's callback arrives once that frame has been painted.
    nextFrame(this: { tally(): string }): Promise<{ at: number; tally: string }> {
      return new Promise((resolve) =>
        requestAnimationFrame(() => {
          const tally = this.tally();
          const channel = new MessageChannel();
          channel.port1.onmessage = () => resolve({ at: performance.now(), tally });
          channel.port2.postMessage(null);
        }),
      );
    },
  }));

  const watch = await probe.evaluateHandle((screen, patience) => {
    const before = screen.tally();
    return {
      times: screen.input.then(async ({ timeStamp }) => {
        const first = await screen.nextFrame();
        let frame = first;
        while (frame.tally === before && frame.at - timeStamp < patience)
          frame = await screen.nextFrame();
        const withResults = frame.tally === before ? first : frame;
        return { tap: first.at - timeStamp, results: withResults.at - timeStamp };
      }),
    };
  }, patienceMs);

  await act();
  return watch.evaluate(({ times }) => times);
}
