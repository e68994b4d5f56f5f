import { typedText } from '@campus-market/core/common';
import { SITE_PAGE_NAMES, SITE_PAGES, type SitePage } from '@campus-market/core/site-pages';
import * as z from 'zod';
import { currentText, replaceText } from '../../site/texts';
import { logAction } from './action-log';
import { formOf, refused } from './forms';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const MAX_LENGTH = 50_000;
const textForm = z.object({
  markdown: typedText('Text', 0, MAX_LENGTH).overwrite((text) => text.replaceAll('\r\n', '\n')),
});

async function editor({ services }: Visit, page: SitePage): Promise<Screen> {
  const values = { markdown: await currentText(services.db, page) };
  return { view: 'text', title: 'Public pages', data: { page, pages: SITE_PAGES, values } };
}

async function save(visit: Visit, page: SitePage): Promise<Outcome> {
  const { services, request } = visit;
  try {
    const { markdown } = formOf(textForm, request);
    return await services.db.$transaction(async (tx) => {
      await replaceText(tx, page, markdown, services.clock.now());
      const summary = `${markdown ? 'Replaced' : 'Reset'} the ${SITE_PAGES[page]} page`;
      return logAction(visit, tx, { summary, path: `/texts/${page}` });
    });
  } catch (error) {
    return refused(await editor(visit, page), request, error);
  }
}

export const textRoutes: AdminRoute[] = [
  { method: 'get', path: '/texts', handle: (visit) => editor(visit, 'terms') },
  ...SITE_PAGE_NAMES.flatMap((page): AdminRoute[] => [
    { method: 'get', path: `/texts/${page}`, handle: (visit) => editor(visit, page) },
    { method: 'post', path: `/texts/${page}`, handle: (visit) => save(visit, page) },
  ]),
];
