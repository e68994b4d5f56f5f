import { pipeline } from 'node:stream/promises';
import {
  type CategoryField,
  type Condition,
  CONDITION_LABELS,
  FIELD_LABELS,
} from '@campus-market/core/listing-labels';
import { formatCents } from '@campus-market/core/money';
import { DISPUTE_REASON_LABELS } from '@campus-market/core/orders-table';
import { formatDueDate } from '@campus-market/core/rentals';
import { REPORT_REASON_LABELS } from '@campus-market/core/reports';
import { stringify } from 'csv-stringify';
import { Eta } from 'eta';
import type { Request, Response } from 'express';
import { photoOf } from '../../catalog/photos/photo-urls';
import { assets } from '../../platform/assets';
import type { Services } from '../../platform/services';

export const ADMIN_ROOT = '/admin';

/** A signed-in admin's request. */
export interface Visit {
  services: Services;
  adminEmail: string;
  request: Request;
}

export interface Screen {
  view: string;
  title: string;
  status?: number;
  data: object;
}

export interface Spreadsheet {
  fileName: string;
  rows: AsyncIterable<string[]>;
}

/** A page shows a screen. A form that succeeds names where to go next, relative to the admin's root. */
export type Outcome = Screen | Spreadsheet | { goTo: string };

export interface AdminRoute {
  method: 'get' | 'post';
  path: string;
  handle(visit: Visit): Promise<Outcome>;
}

const templates = new Eta({ views: assets.views, cache: true, autoEscape: true });

function itemFacts(item: Record<CategoryField, string | null> & { condition: Condition }): object {
  const details = Object.entries(FIELD_LABELS).map(([field, label]) => [label, item[field as CategoryField]]);
  return { Condition: CONDITION_LABELS[item.condition], ...Object.fromEntries(details) };
}

const HELPERS = {
  itemFacts,
  money: formatCents,
  photoOf,
  studentLink: ({ id, username }: { id: string; username: string }): object => ({
    text: username,
    page: `/students/${id}`,
  }),
  day: formatDueDate,
  reasons: { ...DISPUTE_REASON_LABELS, ...REPORT_REASON_LABELS },
  words: (name: string): string => name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' '),
  when: (date: Date, timeZone = 'UTC'): string =>
    date.toLocaleString('en-US', {
      timeZone,
      month: 'short',
      day: 'numeric',
      year: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
};

export function show(response: Response, { view, title, status = 200, data }: Screen): void {
  const { path, csrfToken } = response.req;
  const values = { ...HELPERS, ...response.locals, ...data, path, title, csrf: csrfToken?.() };
  const body = templates.render(view, values);
  response.status(status).send(templates.render('layout', { ...values, body }));
}

/** The byte-order mark makes Excel read UTF-8, and a cell that looks like a formula gets a leading quote. */
export function sendSpreadsheet(response: Response, { fileName, rows }: Spreadsheet): Promise<void> {
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
  });
  return pipeline(rows, csv, response.attachment(fileName));
}
