import { setTimeout as pause } from 'node:timers/promises';

/** Learns a relay's rate limit from its refusal, and then keeps a third of that rate free for codes. */
export interface MailPace {
  sent(): void;
  throttled(): void;
  /** Waits until other mail may go. */
  turn(): Promise<void>;
}

const MINUTE_MS = 60_000;
const REMEMBERED_MS = 60 * MINUTE_MS;
const LONGEST_GAP_MS = 6000;
const SHARE_FOR_OTHER_MAIL = 2 / 3;

export function createMailPace(): MailPace {
  const lastMinute: number[] = [];
  let gapMs = 0;
  let pacedUntil = 0;
  let nextTurnAt = 0;

  function countLastMinute(): number {
    while ((lastMinute[0] ?? Infinity) < Date.now() - MINUTE_MS) lastMinute.shift();
    return lastMinute.length;
  }

  return {
    sent() {
      countLastMinute();
      lastMinute.push(Date.now());
    },
    throttled() {
      gapMs = Math.min(LONGEST_GAP_MS, MINUTE_MS / (countLastMinute() * SHARE_FOR_OTHER_MAIL));
      pacedUntil = Date.now() + REMEMBERED_MS;
    },
    async turn() {
      const now = Date.now();
      if (now > pacedUntil) return;
      const waitMs = Math.max(0, nextTurnAt - now);
      nextTurnAt = now + waitMs + gapMs;
      await pause(waitMs);
    },
  };
}
