import { pageOf } from '../common';
import {
  earningsSchema,
  orderSchema,
  ordersBadgeSchema,
  ordersQuerySchema,
  returnOrderSchema,
} from '../orders';
import type { Endpoints } from './endpoint';

export const ORDER_ENDPOINTS = {
  'GET /orders': {
    summary: 'List my orders, those that need me first',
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
  'GET /orders/:id': {
    summary: 'Read an order',
    replies: { 200: orderSchema },
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order that nobody has confirmed',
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
