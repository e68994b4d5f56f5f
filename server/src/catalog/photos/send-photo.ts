import type { Response } from 'express';
import { validate as isId } from 'uuid';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { isPublic } from './public-photos';

const FILE_NAME = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(jpg|webp)$/;
// A device keeps what it has seen, but a proxy must notice soon that a photo was hidden.
const CACHING = {
  campus: 'public, max-age=31536000, s-maxage=600, immutable',
  sides: 'private, max-age=31536000, immutable',
  admin: 'no-store',
};

type Audience = keyof typeof CACHING;

async function isHeldBy(services: Services, id: string, recordId: string): Promise<boolean> {
  const holders = await services.rows(sql`
    SELECT 1 FROM orders WHERE id = ${recordId}::uuid AND ${id}::uuid = ANY (photos)
    UNION ALL SELECT 1 FROM photos WHERE id = ${id}::uuid AND ${recordId}::uuid = ANY (held_by)`);
  return holders.length > 0;
}

async function send(
  services: Services,
  response: Response,
  file: string,
  audienceOf: (id: string) => Promise<Audience | null>,
): Promise<void> {
  const [, id, type] = FILE_NAME.exec(file) ?? [];
  if (!id || !type) throw notFound('photo');
  const [bytes, audience] = await Promise.all([services.photoStore.get(file), audienceOf(id)]);
  if (!bytes || !audience) throw notFound('photo');
  response.type(type).set('Cache-Control', CACHING[audience]).end(bytes);
}

/** An image tag cannot send a token, so random ids are the keys: the photo's, and for a hidden one its record's. */
export function sendPhoto(
  services: Services,
  response: Response,
  file: string,
  recordId = '',
): Promise<void> {
  return send(services, response, file, async (id) => {
    if (await isPublic(services, id)) return 'campus';
    return isId(recordId) && (await isHeldBy(services, id, recordId)) ? 'sides' : null;
  });
}

export function sendPhotoToAdmin(services: Services, response: Response, file: string): Promise<void> {
  return send(services, response, file, async () => 'admin');
}
