import { existsSync } from 'node:fs';
import { auditBooks } from '../admin/audit/audit';
import type { Closers } from '../platform/closers';
import { openDatabase } from '../platform/database';
import { embeddedFolder } from '../platform/embedded-database';
import { createLog } from '../platform/log';
import { readLocalSettings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { lockDataFolder } from './data-folder';

export async function audit(closers: Closers): Promise<void> {
  const settings = readLocalSettings(process.env);
  if (!settings.databaseUrl) {
    if (!existsSync(embeddedFolder(settings.dataDir))) {
      throw new StartupError(`There is no database in ${settings.dataDir}. Set DATABASE_URL or DATA_DIR.`);
    }
    closers.add(await lockDataFolder(settings.dataDir));
  }
  const database = await openDatabase(settings, createLog('error'));
  closers.add(database.close);

  const findings = await auditBooks(database);
  for (const finding of findings) console.log(finding);
  console.log(
    findings.length === 0 ? 'The books balance.' : `The books do not balance: ${findings.length} found.`,
  );
  process.exitCode = findings.length === 0 ? 0 : 1;
  await closers.closeAll();
}
