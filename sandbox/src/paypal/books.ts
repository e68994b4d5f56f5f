import { randomBytes } from 'node:crypto';
import type { Journal, Table } from '../journal';

export interface Order {
  id: string;
  status: 'PAYER_ACTION_REQUIRED' | 'APPROVED' | 'COMPLETED';
  cents: number;
  customId?: string;
  invoiceId?: string;
  description?: string;
  returnUrl: string;
  cancelUrl: string;
  /** The buyer chose the card that the bank turns down. */
  badCard: boolean;
  captureId?: string;
  createdAt: string;
}

export interface Capture {
  id: string;
  orderId: string;
  requestId?: string;
  status: 'COMPLETED' | 'PENDING' | 'DECLINED' | 'PARTIALLY_REFUNDED' | 'REFUNDED';
  cents: number;
  customId?: string;
  refundedCents: number;
  createdAt: string;
}

export interface Refund {
  id: string;
  captureId: string;
  status: 'COMPLETED' | 'PENDING' | 'FAILED';
  cents: number;
  invoiceId?: string;
  createdAt: string;
}

export interface Dispute {
  id: string;
  captureId: string;
  cents: number;
  /** Absent while the case is open. */
  winner?: 'buyer' | 'seller';
  /** The transaction that gave a winning buyer their money. */
  reversalId?: string;
  createdAt: string;
  updatedAt: string;
}

export interface Payout {
  batchId: string;
  itemId: string;
  senderBatchId: string;
  senderItemId?: string;
  status: 'PENDING' | 'SUCCESS' | 'FAILED' | 'UNCLAIMED' | 'RETURNED';
  receiver: string;
  cents: number;
  createdAt: string;
}

/** All that the stand-in remembers. The tables of strings lead from a caller's own id to a record. */
export interface Books {
  orders: Table<Order>;
  captures: Table<Capture>;
  refunds: Table<Refund>;
  payouts: Table<Payout>;
  disputes: Table<Dispute>;
  refundsOfCapture: Table<string[]>;
  disputesOfCapture: Table<string[]>;
  refundOfInvoice: Table<string>;
  orderOfRequest: Table<string>;
  refundOfRequest: Table<string>;
  captureOfInvoice: Table<string>;
  batchOfSenderId: Table<string>;
  batchOfItem: Table<string>;
}

export function openBooks(journal: Journal): Books {
  return {
    orders: journal.table('orders'),
    captures: journal.table('captures'),
    refunds: journal.table('refunds'),
    payouts: journal.table('payouts'),
    disputes: journal.table('disputes'),
    refundsOfCapture: journal.table('refundsOfCapture'),
    disputesOfCapture: journal.table('disputesOfCapture'),
    refundOfInvoice: journal.table('refundOfInvoice'),
    orderOfRequest: journal.table('orderOfRequest'),
    refundOfRequest: journal.table('refundOfRequest'),
    captureOfInvoice: journal.table('captureOfInvoice'),
    batchOfSenderId: journal.table('batchOfSenderId'),
    batchOfItem: journal.table('batchOfItem'),
  };
}

export function follow<Row>(
  index: Table<string>,
  key: string | undefined,
  rows: Table<Row>,
): Row | undefined {
  const id = key && index.get(key);
  return id ? rows.get(id) : undefined;
}

export function followAll<Row>(index: Table<string[]>, key: string, rows: Table<Row>): Row[] {
  return (index.get(key) ?? []).flatMap((id) => rows.get(id) ?? []);
}

export function addTo(index: Table<string[]>, key: string, id: string): void {
  index.set(key, [...(index.get(key) ?? []), id]);
}

/** Seventeen capitals and digits, like PayPal's. */
export const newId = (): string => randomBytes(9).toString('hex').slice(1).toUpperCase();
