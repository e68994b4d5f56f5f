import { cursorQuery } from '../common';
import { noticePageSchema, readNoticesSchema } from '../notices';
import type { Endpoints } from './endpoint';

export const NOTICE_ENDPOINTS = {
  'GET /notices': {
    summary: 'My inbox, newest first',
    query: cursorQuery,
    replies: { 200: noticePageSchema },
  },
  'POST /notices/read': {
    summary: 'Mark these notices, or all of mine, as read',
    body: readNoticesSchema,
    replies: { 204: null },
  },
} as const satisfies Endpoints;
