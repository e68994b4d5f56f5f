import * as z from 'zod';
import { messagePageSchema, unreadMessagesSchema } from '../chat';
import { cursorQuery } from '../common';
import { cancelItemsSchema, confirmItemsSchema, handOffOrdersSchema, handOffSchema } from '../hand-offs';
import { acceptMeetupSchema, proposeMeetupSchema } from '../meetups';
import { confirmOrderSchema, orderSchema } from '../orders';
import type { Endpoints } from './endpoint';

const BAD_CODE = { status: 422, details: z.object({ attemptsLeft: z.int() }) } as const;

export const HAND_OFF_ENDPOINTS = {
  'POST /orders/:id/confirm': {
    summary: "Confirm my side of the hand-off, or both sides with the buyer's code",
    body: confirmOrderSchema,
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422, wrong_code: BAD_CODE, code_locked: BAD_CODE },
  },
  'GET /orders/:id/hand-off': {
    summary: 'Read an order with the others that share its chat and meet-up',
    replies: { 200: handOffSchema },
  },
  'POST /orders/:id/hand-off/confirm': {
    summary: 'Confirm several orders of a hand-off, all or none',
    body: confirmItemsSchema,
    replies: { 200: handOffOrdersSchema },
    refusals: { not_allowed: 422, wrong_code: BAD_CODE, code_locked: BAD_CODE },
  },
  'POST /orders/:id/hand-off/cancel': {
    summary: 'Cancel several orders of a hand-off, all or none',
    body: cancelItemsSchema,
    replies: { 200: handOffOrdersSchema },
    refusals: { not_allowed: 422 },
  },
  'GET /chat/unread': {
    summary: 'Unread messages, in all and for each order',
    replies: { 200: unreadMessagesSchema },
  },
  'GET /chat/:id/messages': {
    summary: "An order's messages in reading order; the cursor leads to earlier ones",
    query: cursorQuery,
    replies: { 200: messagePageSchema },
  },
  'PUT /orders/:id/meetup': {
    summary: 'Propose a place and a time to meet',
    body: proposeMeetupSchema,
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422 },
  },
  'POST /orders/:id/meetup/accept': {
    summary: "Accept the other side's proposal",
    body: acceptMeetupSchema,
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422, meetup_changed: 412 },
  },
  'POST /orders/:id/no-show': {
    summary: 'Say that the other side did not come to the agreed meet-up',
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422 },
  },
  'POST /orders/:id/no-show/contest': {
    summary: 'Contest a no-show reported of me, which then does not count',
    replies: { 200: orderSchema },
    refusals: { not_allowed: 422 },
  },
  'GET /orders/:id/meetup.ics': {
    summary: 'Download the meet-up as a calendar file',
    replies: { 200: 'text/calendar' },
  },
} as const satisfies Endpoints;
