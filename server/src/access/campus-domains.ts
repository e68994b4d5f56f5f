import { domainsOf } from '@campus-market/core/campuses';
import type { Tx } from '../platform/database';
import type { Campus } from '../platform/generated/client';
import { invalidField } from '../platform/http/errors';

/** Anyone can get an address here, under whichever ending. */
const OPEN_MAIL_NAMES = new Set(
  `126 163 aol att btinternet comcast daum duck email fastmail foxmail gmail gmx googlemail hanmail hey hotmail icloud inbox
   laposte libero live mac mail mailinator me msn naver onmicrosoft orange outlook pm proton protonmail qq rambler rediffmail
   rocketmail sbcglobal seznam sina sohu tuta tutanota verizon web yahoo yandex ymail yopmail zoho zohomail`.split(
    /\s+/,
  ),
);
const COLLEGE_ENDING = /^(edu|ac)\b/;

/** Refuses a domain that would let in people of no college, or of every college. */
export async function assertCollegeDomains(domains: string[]): Promise<void> {
  const { parse } = await import('tldts');
  for (const domain of domains) {
    const { domainWithoutSuffix: name, publicSuffix, subdomain } = parse(domain);
    if (!name) {
      throw invalidField(
        'emailDomains',
        `${domain} is shared by many institutions. Give the college's own, such as example.${domain}.`,
      );
    }
    if (OPEN_MAIL_NAMES.has(name) && !subdomain && !COLLEGE_ENDING.test(publicSuffix ?? '')) {
      throw invalidField(
        'emailDomains',
        `Anyone can get an address at ${domain}. Give the college's own domain.`,
      );
    }
  }
}

/** The usernames of a campus's students who can sign in now, and could not with only these domains. */
export async function lockedOutBy(db: Tx, campus: Campus, domains: string[]): Promise<string[]> {
  const removed = campus.emailDomains.filter((domain) => !domains.includes(domain));
  if (removed.length === 0) return [];
  const endings = removed.flatMap((domain) => [`@${domain}`, `.${domain}`]);
  const students = await db.user.findMany({
    where: { campusId: campus.id, deleted: false, OR: endings.map((endsWith) => ({ email: { endsWith } })) },
    select: { username: true, email: true },
    orderBy: { username: 'asc' },
  });
  return students
    .filter(({ email }) => !domainsOf(email).some((domain) => domains.includes(domain)))
    .map(({ username }) => username);
}
