import type { SitePage } from '@campus-market/core/site-pages';
import { apiUrl } from './api-url';

export function openSitePage(page: SitePage): void {
  window.open(apiUrl(`/${page}`), '_blank', 'noopener');
}
