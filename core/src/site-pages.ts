/** The pages that open without signing in, each at /<name>, and their titles. */
export const SITE_PAGES = { terms: 'Terms', privacy: 'Privacy', help: 'Help' } as const;
export type SitePage = keyof typeof SITE_PAGES;
export const SITE_PAGE_NAMES = Object.keys(SITE_PAGES) as SitePage[];
