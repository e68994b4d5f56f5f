import {
  formatCents,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  PLATFORM_FEE_PERCENT,
} from '@campus-market/core/money';
import { DISPUTE_WINDOW_DAYS } from '@campus-market/core/orders-table';
import { CENTS_PER_REWARD, POINTS_PER_REWARD, POINTS_PER_TRADE } from '@campus-market/core/points';
import type { SitePage } from '@campus-market/core/site-pages';

const dollars = (cents: number): string => formatCents(cents, { compact: true });
const NOT_ADVICE = '*This text comes with the software. It is not legal advice.*';

const terms = `
Campus Market lets the students of one campus trade with each other. You must be at least 18 and use your own college
address. A trade is between the two students: we take the payment, hold it and pay the seller.

## What you may list

Clothing, furniture and books that you own, for ${dollars(MIN_PRICE_CENTS)} to ${dollars(MAX_PRICE_CENTS)}, with true
details and your own photos. These are prohibited:

- Stolen, counterfeit or recalled goods, and your college's property
- Pirated books, instructors' manuals, exams, answers and coursework
- Weapons, drugs, medicines, alcohol, tobacco and anything hazardous
- Food, animals, tickets, gift cards, accounts and services
- Anything infested or unsafe, and used underwear
- Sexual, hateful or threatening items, photos or words

## Money

- The seller is paid after the hand-off, less our fee of ${PLATFORM_FEE_PERCENT}% and PayPal's fee.
- Either of you can cancel until one of you confirms the hand-off, and the buyer gets everything back.
- A buyer can report a problem for ${DISPUTE_WINDOW_DAYS} days after the hand-off. We then decide whether to refund.
- A rented book goes back by its due date, in the state that it came in.
- Points and credit can be spent only here. They are not cash, and they end with your account.
- We may limit payments, or hold a payout while we check it.

## How to behave

Meet in public places. Do not harass anyone, share contact details, take payment outside the app, or make up trades.
We do not tolerate abuse or offensive content: we may remove listings and suspend accounts. You can report a listing or
an order, and block any student.

We do not inspect items, and the service comes with no warranty.
`;

const privacy = `
## What we keep

- Your college address, your campus, when you accepted the Terms and when you last used the app
- Your PayPal address and pick-up details, if you give them
- Your listings and photos. A photo's location and camera details are removed as it arrives
- Your offers, orders, payments, points, chats, meet-ups, ratings, reports and notices
- Your statements and photos in a dispute
- Your bag, favourites, saved searches, courses, blocks and notification settings

We never see your card. There are no adverts and no analytics, and we sell no data. Your network address is used only
to limit abuse. The app never asks for your location or contacts, and never reads your calendar.

## Who sees it

- **Students of your campus** see your anonymous username, listings, pick-up details and level, your record of
  trades, ratings, replies and no-shows, and whether you were active this week. They never see your email or PayPal
  address. A chat is between its two students.
- **Our staff** can see your account, listings and orders, and read a chat when its order is reported or disputed.
- **PayPal** gets what you type on its page, the item and amount, and a seller's PayPal address.
- **Our mail, hosting and storage providers** carry or hold these records for us.
- **Sentry**, if crash reports are on, gets the error and the kind of device, without your name or what you typed.

Your device keeps your sign-in, drafts and a copy of what you have seen, until you sign out.

## Deleting your account

Open Profile and tap Delete account, in the app or [in a browser](/app/profile), once you have no open orders. Your
addresses, username, settings and saved things are erased, and your listings are taken down.

Orders, offers, chats, ratings, reports, disputes and the records of money stay under a name that says nothing, since
they are the other student's records too. If you have traded, or were reported, blocked or suspended, a keyed hash of
your addresses stays for 180 days, so that signing up again does not clear that record. The PayPal address on past
payouts is erased after the same time.
`;

const help = `
## Something is wrong with an order

Until one of you confirms the hand-off, you can cancel for a full refund. Or open the order and tap Report. If the item
did not come or is not as described, any payout not yet sent is held while we look into it.

## When am I paid?

Once you have both confirmed the hand-off. If the payout has to wait, the order says why.

## My code has not come

Look in your junk folder, and check that you typed your college address. A code lasts 10 minutes.

## Someone is bothering me

Report the order or listing, and block the student from their page. They are not told of a block. If you feel unsafe,
call campus security or 911.

## How do points work?

Each trade earns both of you ${POINTS_PER_TRADE} points, and ${POINTS_PER_REWARD} become ${dollars(CENTS_PER_REWARD)} of credit.
`;

/** One line a paragraph, so that it wraps in the admin's text box. */
const unwrapped = (text: string): string => text.trim().replace(/(?<=.)\n *(?=\w)/g, ' ');

/** Markdown, shown until the operator replaces it on the admin pages. Keep the privacy text true of the code. */
export const DEFAULT_TEXTS: Record<SitePage, string> = {
  terms: unwrapped(`${terms}\n${NOT_ADVICE}`),
  privacy: unwrapped(`${privacy}\n${NOT_ADVICE}`),
  help: unwrapped(help),
};
