import { timingSafeEqual } from 'node:crypto';
import { id } from '@campus-market/core/common';
import { type Request, Router } from 'express';
import * as z from 'zod';
import { emit } from '../notices/emit';
import { MAILING_LISTS, type MailingList, unsubscribeKey } from '../notices/mail/letter';
import type { Services } from '../platform/services';

const linkSchema = z.object({ userId: id, list: z.enum(MAILING_LISTS), key: z.base64url().length(43) });

const WORDS: Record<MailingList, { ask: string; done: string }> = {
  alerts: {
    ask: 'Stop alerts of saved searches and price drops? Mail about your orders carries on.',
    done: 'Alerts are off.',
  },
  all: {
    ask: 'Stop mail about orders, messages and alerts? You will then hear of them only while the app is open.',
    done: 'You are unsubscribed.',
  },
};

const page = (body: string): string => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark"><title>Unsubscribe · Campus Market</title>
<main style="max-width:420px;margin:56px auto;padding:0 20px;font:16px/1.5 system-ui,sans-serif">
<h1 style="font-size:26px">Campus Market mail</h1>${body}<p><a href="/app/notifications" style="color:inherit">Notification settings</a></p>
</main></html>`;

const FORM = `<form method="post"><button style="width:100%;padding:16px;border:0;border-radius:14px;
  background:CanvasText;color:Canvas;font:inherit;font-weight:700">Unsubscribe</button></form>`;

function signedLink(services: Services, { params }: Request): z.infer<typeof linkSchema> | undefined {
  const link = linkSchema.safeParse(params).data;
  if (!link) return undefined;
  const expected = unsubscribeKey(services, link.userId, link.list);
  return timingSafeEqual(Buffer.from(link.key), Buffer.from(expected)) ? link : undefined;
}

/** A mail program posts here in one click (RFC 8058). Opening the link changes nothing, as scanners do that too. */
export function unsubscribePages(services: Services): Router {
  return Router().all('/unsubscribe/:userId/:list/:key', async (request, response) => {
    const link = signedLink(services, request);
    if (!link) return response.status(404).send(page('<p>This link is not complete.</p>'));
    const { userId, list } = link;
    if (request.method !== 'POST') return response.send(page(`<p>${WORDS[list].ask}</p>${FORM}`));

    const data = list === 'alerts' ? { notifyAlerts: false } : { notifyByEmail: false };
    await services.db.user.updateMany({ where: { id: userId }, data });
    await emit(services, services.db, { type: 'account', students: [userId] });
    return response.send(page(`<p>${WORDS[list].done}</p>`));
  });
}
