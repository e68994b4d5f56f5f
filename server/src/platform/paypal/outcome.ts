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
