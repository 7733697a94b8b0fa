/** A phone's fetches take a server about 30 ms, so a rush gets a sixth of its time. */
const turnMs = 200;

/** The first hundred phones of a rush do not wait. */
const slackMs = 100 * turnMs;

export const longestWaitMs = 900_000;

/** Spaces out the phones that all want to fetch their screens again, as after a server has died. */
export class CatchUpTurns {
  private bookedUntilMs = -Infinity;

  /** How long the next phone should wait. */
  take(nowMs = performance.now()): number {
    const waitMs = Math.max(0, this.bookedUntilMs - slackMs - nowMs);
    if (waitMs >= longestWaitMs) return Math.round(Math.random() * longestWaitMs);
    this.bookedUntilMs = Math.max(this.bookedUntilMs, nowMs) + turnMs;
    return Math.round(waitMs);
  }
}
