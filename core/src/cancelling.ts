/** A side that owes an answer is nudged after the first, and counts as silent after the second. */
export const NUDGE_HOURS = 24;
export const SILENT_HOURS = 48;

/** Where the server can see that one of these is true, a cancel does not count against the student who makes it. */
export const EXCUSES = ['no_reply', 'no_show', 'term_ended'] as const;
export type Excuse = (typeof EXCUSES)[number];

export const CANCEL_REASONS = [
  ...EXCUSES,
  'changed_mind',
  'no_time',
  'not_as_described',
  'unavailable',
  'other',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const CANCEL_REASON_LABELS: Record<CancelReason, string> = {
  no_reply: 'No reply',
  no_show: 'A missed meet-up',
  term_ended: 'The term is over',
  changed_mind: 'A change of mind',
  no_time: 'No time that suits both',
  not_as_described: 'Not as described',
  unavailable: 'No longer available',
  other: 'Another reason',
};
