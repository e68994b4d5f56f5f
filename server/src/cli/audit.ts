import { existsSync } from 'node:fs';
import { auditBooks } from '../admin/audit/audit';
import { reconcile } from '../admin/audit/reconcile';
import { systemClock } from '../platform/clock';
import type { Closers } from '../platform/closers';
import { openDatabase } from '../platform/database';
import { embeddedFolder } from '../platform/embedded-database';
import { createLog } from '../platform/log';
import { openServices } from '../platform/open-services';
import { type Environment, readLocalSettings, readSettings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';
import { lockDataFolder } from './data-folder';

const EXIT = { balanced: 0, unbalanced: 1, unchecked: 2 };

const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

type LocalSettings = ReturnType<typeof readLocalSettings>;

interface Audited {
  findings: string[];
  /** How far the comparison with PayPal went. */
  scope: string;
  unchecked?: boolean;
}

async function auditWithPayPal(environment: Environment, closers: Closers): Promise<Audited> {
  const settings = readSettings({ ...environment, LOG_LEVEL: 'error' });
  const services = await openServices(settings, { clock: systemClock, workers: false }, closers.add);
  const result = await reconcile(services, { everything: true });
  const open = await services.db.discrepancy.findMany({ where: { closedAt: null }, orderBy: { id: 'asc' } });
  const findings = [...(await auditBooks(services)), ...open.map(({ text }) => text)];
  if ('problem' in result) return { findings, scope: `${result.problem}.`, unchecked: true };
  const { transactions, disputes, through } = result;
  return {
    findings,
    scope: `Compared with PayPal's ${counted(transactions, 'transaction')} and ${counted(disputes, 'dispute')}, up to ${through.toISOString()}.`,
  };
}

async function auditDatabase(settings: LocalSettings, closers: Closers): Promise<Audited> {
  const database = await openDatabase(settings, createLog('error'), { upgrade: true });
  closers.add(database.close);
  const scope = 'Could not ask PayPal, as PAYPAL_API_URL is not set: only the database was checked.';
  return { findings: await auditBooks(database), scope };
}

export async function audit(closers: Closers): Promise<void> {
  const settings = readLocalSettings(process.env);
  if (!settings.databaseUrl) {
    if (!existsSync(embeddedFolder(settings.dataDir))) {
      throw new StartupError(`There is no database in ${settings.dataDir}. Set DATABASE_URL or DATA_DIR.`);
    }
    closers.add(await lockDataFolder(settings.dataDir));
  }
  const isLive = process.env.PAYPAL_API_URL && settings.databaseUrl;
  const environment = isLive
    ? process.env
    : await (await import('./demo-environment')).demoEnvironment(settings, closers);
  const { findings, scope, unchecked } = environment
    ? await auditWithPayPal(environment, closers)
    : await auditDatabase(settings, closers);

  const verdict = findings.length > 0 ? 'unbalanced' : unchecked ? 'unchecked' : 'balanced';
  const verdicts = {
    balanced: 'The books balance.',
    unbalanced: `The books do not balance: ${findings.length} found.`,
    unchecked: 'The books add up, but were not checked against PayPal.',
  };
  for (const line of [...findings, scope, verdicts[verdict]]) console.log(line);
  process.exitCode = EXIT[verdict];
  await closers.closeAll();
}
