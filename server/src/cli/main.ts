import { parseArgs } from 'node:util';
import { config as loadEnvFile } from 'dotenv';
import { type Closers, createClosers } from '../platform/closers';
import { withDeadline } from '../platform/deadline';
import { outageBehind } from '../platform/outages';
import { StartupError } from '../platform/startup-error';

const LONGEST_STOP_MS = 28_000;

const HELP = `Usage: campus-market <command>

Commands:
  demo     Run the server on this machine with a PayPal stand-in, a mail inbox and sample data
             --phone <ip>   also let phones reach it at this address of the machine
  serve    Run the real service
  audit    Check the books, also against PayPal; exit 1 and name each record at fault, or 2 if PayPal is silent
  doctor   Try the settings of "serve": database, photo store, mail and PayPal; exit 1 and name what is wrong

Settings, from the environment or .env:
  PORT (3000), HOST (127.0.0.1), DATA_DIR (./data), SANDBOX_PORT (3001, demo only)
  ADMIN_EMAILS, PAYPAL_PAYOUT_FEE_CENTS (25), TRUST_PROXY (0), LOG_LEVEL (info), DATABASE_POOL_SIZE (10)
  WEEKLY_CARD_CENTS (400000), WEEKLY_CARD_PAYMENTS (60), WEEKLY_CANCELS (5), WEEKLY_PAYOUT_CENTS (200000)
  ACTIVE_LISTINGS (200), HOURLY_LISTINGS (100), HOURLY_LISTING_EDITS (300)
  DATABASE_TIMEOUT_SECONDS (30), OUTSIDE_TIMEOUT_SECONDS (10)
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION (photos; unset: DATA_DIR)
  SUPPORT_EMAIL (MAIL_FROM); APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 (links that open the phone app)

"serve" needs:
  DATABASE_URL, PUBLIC_URL, JWT_SECRET, SMTP_URL, MAIL_FROM,
  PAYPAL_API_URL, PAYPAL_CLIENT_ID, PAYPAL_CLIENT_SECRET, PAYPAL_WEBHOOK_ID`;

async function run(closers: Closers): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, phone: { type: 'string' } },
  });
  const command = values.help ? 'help' : positionals.join(' ');
  loadEnvFile({ quiet: true });

  // Each command loads only its own code, so "serve" never holds the sandbox.
  switch (command) {
    case 'demo':
      return (await import('./demo')).demo(closers, values.phone);
    case 'serve':
      return (await import('./serve')).serve(closers);
    case 'audit':
      return (await import('./audit')).audit(closers);
    case 'doctor':
      return (await import('./doctor')).doctor(closers);
    case 'help':
    case '':
      return console.log(HELP);
    default:
      throw new StartupError(`Unknown command "${command}". Try campus-market --help.`);
  }
}

function explain(error: unknown): unknown {
  const { code, port, address, message } = error as NodeJS.ErrnoException & {
    port?: number;
    address?: string;
  };
  if (code === 'EADDRINUSE') return `Port ${port} is taken. Stop what uses it, or set PORT and SANDBOX_PORT.`;
  if (code === 'EADDRNOTAVAIL') return `${address} is not an address of this machine.`;
  if (outageBehind(error) === 'disk') return `The disk is full or read-only: ${message}`;
  return error instanceof StartupError || code === 'EACCES' || code?.startsWith('ERR_PARSE_ARGS')
    ? message
    : error;
}

const closers = createClosers();
let exiting = false;

async function exit(code: number): Promise<void> {
  // A terminal and npm both pass Ctrl-C on.
  if (exiting) return;
  exiting = true;
  // Whatever is cut off here is safe to repeat, and the next start does so.
  await withDeadline(closers.closeAll(), LONGEST_STOP_MS, 'Stopping').catch(console.error);
  process.exit(code);
}

process.on('SIGINT', () => void exit(0)).on('SIGTERM', () => void exit(0));

try {
  await run(closers);
} catch (error) {
  if (!exiting) console.error(explain(error));
  await exit(1);
}
