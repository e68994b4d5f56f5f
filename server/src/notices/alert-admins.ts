import type { Tx } from '../platform/database';
import type { Services } from '../platform/services';
import { queueMail } from './mail-job';

/** `page` is the admin page that the mail links to. */
export async function alertAdmins(
  services: Services,
  tx: Tx,
  subject: string,
  text: string,
  page = '',
): Promise<void> {
  const { adminEmails, publicUrl } = services.settings;
  for (const to of adminEmails)
    await queueMail(services, tx, { to, subject, text: `${text}\n\n${publicUrl}/admin${page}` });
}
