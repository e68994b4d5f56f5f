export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface MovableClock extends Clock {
  /** Jumps to a moment; time runs on from there. */
  travelTo(moment: Date): void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    travelTo(moment) {
      offsetMs = moment.getTime() - Date.now();
    },
  };
}
