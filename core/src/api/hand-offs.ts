import * as z from 'zod';
import { messagePageSchema, unreadMessagesSchema } from '../chat';
import { cursorQuery } from '../common';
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
  'GET /orders/:id/meetup.ics': {
    summary: 'Download the meet-up as a calendar file',
    replies: { 200: 'text/calendar' },
  },
} as const satisfies Endpoints;
