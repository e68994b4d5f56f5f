import { similarListingsSchema } from '../listings';
import { myCoursesSchema, timetableSchema } from '../my-courses';
import {
  areasSchema,
  demandQuerySchema,
  demandSchema,
  feedPageSchema,
  feedQuerySchema,
  newCountQuerySchema,
  newCountSchema,
  shelfQuerySchema,
  shelfSchema,
  suggestionsSchema,
  textQuerySchema,
} from '../search';
import type { Endpoints } from './endpoint';

export const SEARCH_ENDPOINTS = {
  'GET /listings': {
    summary: "A page of the campus's feed, or of a search",
    query: feedQuerySchema,
    replies: { 200: feedPageSchema },
    refusals: { other_campus: 403 },
  },
  'GET /listings/new-count': {
    summary: 'How many listings are newer than a moment',
    query: newCountQuerySchema,
    replies: { 200: newCountSchema },
  },
  'GET /search/suggestions': {
    summary: 'Courses and titles for what has been typed so far',
    query: textQuerySchema,
    replies: { 200: suggestionsSchema },
  },
  'GET /search/shelf': {
    summary: 'The copies for a course, an ISBN or a title, by edition, with the lowest prices',
    query: shelfQuerySchema,
    replies: { 200: shelfSchema },
  },
  'GET /search/areas': {
    summary: 'The areas of campus where something is on offer',
    replies: { 200: areasSchema },
  },
  'GET /me/courses': {
    summary: 'Your courses, each with its books and their cheapest copies',
    replies: { 200: myCoursesSchema },
  },
  'PUT /me/courses': {
    summary: 'Set your courses from typed codes or a pasted timetable; empty text clears them',
    body: timetableSchema,
    replies: { 200: myCoursesSchema },
    refusals: { no_course_found: 422, too_many_courses: 422 },
  },
  'GET /search/demand': {
    summary: 'How many students are waiting for an item',
    query: demandQuerySchema,
    replies: { 200: demandSchema },
  },
  'GET /listings/:id/similar': {
    summary: 'Other copies of a book, and similar items',
    replies: { 200: similarListingsSchema },
  },
} as const satisfies Endpoints;
