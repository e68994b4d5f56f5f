import { pageOf } from '../common';
import {
  cancelOrderSchema,
  earningsSchema,
  ordersBadgeSchema,
  orderSchema,
  ordersQuerySchema,
  remindersSchema,
  returnOrderSchema,
} from '../orders';
import type { Endpoints } from './endpoint';

export const ORDER_ENDPOINTS = {
  'GET /orders': {
    summary: 'List my orders, the next meet-ups first, then those that need me',
    query: ordersQuerySchema,
    replies: { 200: pageOf(orderSchema) },
  },
  'GET /orders/badge': {
    summary: 'Count the orders that need me',
    replies: { 200: ordersBadgeSchema },
  },
  'GET /orders/earnings': {
    summary: 'Total my payouts',
    replies: { 200: earningsSchema },
  },
  'GET /orders/reminders': {
    summary: 'List the notifications that my phone should schedule, for meet-ups and due dates',
    replies: { 200: remindersSchema },
  },
  'GET /orders/:id': {
    summary: 'Read an order',
    replies: { 200: orderSchema },
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order that nobody has confirmed',
    body: cancelOrderSchema,
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422 },
  },
  'POST /orders/:id/return': {
    summary: 'Confirm that a rented book is back',
    body: returnOrderSchema,
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422 },
  },
} as const satisfies Endpoints;
