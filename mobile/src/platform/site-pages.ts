import type { SitePage } from '@campus-market/core/site-pages';
import { openBrowserAsync } from 'expo-web-browser';
import { apiUrl } from './api-url';

export function openSitePage(page: SitePage): void {
  void openBrowserAsync(apiUrl(`/${page}`));
}
