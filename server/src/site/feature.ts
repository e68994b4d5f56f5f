import { SITE_PAGE_NAMES } from '@campus-market/core/site-pages';
import { Router } from 'express';
import type { Feature } from '../platform/feature';
import { appLinkFiles } from './app-links';
import { currentText } from './texts';

export const siteFeature: Feature = {
  router({ db, settings }) {
    const router = Router().use('/.well-known', appLinkFiles(settings.phoneApp));
    for (const page of SITE_PAGE_NAMES) {
      router.get(`/${page}`, async (_request, response) => {
        const { renderPage } = await import('./page');
        response.send(renderPage(page, await currentText(db, page), settings.supportEmail));
      });
    }
    return router;
  },
};
