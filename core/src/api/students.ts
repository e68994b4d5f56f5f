import {
  blockListSchema,
  handOffRatingsSchema,
  rateSchema,
  studentPageSchema,
  usernameParams,
} from '../students';
import type { Endpoints } from './endpoint';

export const STUDENT_ENDPOINTS = {
  'GET /students/:username': {
    summary: 'The public record of a student on my campus',
    params: usernameParams,
    replies: { 200: studentPageSchema },
  },
  'GET /blocks': {
    summary: 'The students whom I have blocked',
    replies: { 200: blockListSchema },
  },
  'PUT /blocks/:username': {
    summary: "Block a student: neither of us then sees the other's listings",
    params: usernameParams,
    replies: { 204: null },
    refusals: { not_allowed: 422 },
  },
  'DELETE /blocks/:username': {
    summary: 'Unblock a student',
    params: usernameParams,
    replies: { 204: null },
  },
  'GET /orders/:id/rating': {
    summary: "The ratings of this order's hand-off",
    replies: { 200: handOffRatingsSchema },
  },
  'POST /orders/:id/rating': {
    summary: 'Rate the other side of a hand-off; sent again with the same thumb, it replaces the tags',
    body: rateSchema,
    replies: { 201: handOffRatingsSchema },
    refusals: { not_allowed: 422, already_rated: 422 },
  },
} as const satisfies Endpoints;
