export interface Accepted<Value> {
  kind: 'ok';
  value: Value;
}

/** PayPal read the request and said no. */
export interface Refused {
  kind: 'refused';
  status: number;
  /** PayPal's code for the cause, such as INSTRUMENT_DECLINED. */
  issue: string;
  debugId: string | null;
}

/** Money may or may not have moved: release nothing, and ask again with the same ids. */
export interface Unknown {
  kind: 'unknown';
  reason: string;
}

export type Outcome<Value> = Accepted<Value> | Refused | Unknown;

export const accepted = <Value>(value: Value): Accepted<Value> => ({ kind: 'ok', value });

export const unknown = (reason: string): Unknown => ({ kind: 'unknown', reason });

export function whyNot(outcome: Refused | Unknown): string {
  return outcome.kind === 'unknown'
    ? outcome.reason
    : `PayPal answered HTTP ${outcome.status} ${outcome.issue}`;
}

/** A check that could not be made. Whatever depends on it waits. */
export class Unanswered extends Error {
  constructor(
    message: string,
    /** PayPal said no, so asking again is unlikely to help. */
    readonly isRefusal = false,
  ) {
    super(message);
  }
}

/** The answer to a read that the caller cannot go on without. */
export function demand<Value>(outcome: Outcome<Value>, about: string): Value {
  if (outcome.kind === 'ok') return outcome.value;
  throw new Unanswered(`Could not ask PayPal about ${about}: ${whyNot(outcome)}`, outcome.kind === 'refused');
}

/** Likewise, but null for a record that PayPal does not have. */
export function findOrDemand<Value>(outcome: Outcome<Value>, about: string): Value | null {
  return outcome.kind === 'refused' && outcome.status === 404 ? null : demand(outcome, about);
}
