import type { Closers } from '../platform/closers';
import { readSettings } from '../platform/settings';
import { startService } from '../service';

export async function serve(closers: Closers): Promise<void> {
  const { services, url, stop } = await startService(readSettings(process.env, { live: true }));
  closers.add(async () => {
    services.log.info('stopping');
    await stop();
  });
  services.log.info({ url }, 'listening');
}
