import type { SitePage } from '@campus-market/core/site-pages';
import type { Tx } from '../platform/database';
import { DEFAULT_TEXTS } from './default-texts';

export async function currentText(db: Tx, page: SitePage): Promise<string> {
  const latest = await db.siteText.findFirst({ where: { page }, orderBy: { id: 'desc' } });
  return latest?.markdown || DEFAULT_TEXTS[page];
}

/** Earlier texts are kept, as the record of what each student accepted. An empty one brings back the default. */
export async function replaceText(tx: Tx, page: SitePage, markdown: string, now: Date): Promise<void> {
  await tx.siteText.create({
    data: { page, markdown: markdown === DEFAULT_TEXTS[page] ? '' : markdown, createdAt: now },
  });
}
