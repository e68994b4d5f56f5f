export const REFUND_BADGES = {
  pending: { label: 'Refund pending', tone: 'warning' },
  review: { label: 'Refund pending', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'success' },
  settled: { label: 'Settled', tone: 'success' },
} as const;
