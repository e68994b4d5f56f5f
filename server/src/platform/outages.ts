import { inspect } from 'node:util';

const DISK_CODES = /^(?:ENOSPC|EROFS|EDQUOT)$/;
const DISK_WORDS = /No space left on device|Read-only file system/;
// Prisma's codes for a lost or busy server, and PostgreSQL's for connections, resources, shutdown and read-only.
const DATABASE_CODES = /^(?:P1001|P1002|P1008|P1017|P2024|P2028|P2037|08...|53...|57P0.|58030|25006|25P03)$/;
// pg gives these no code.
const DATABASE_WORDS =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|ECONN(?:REFUSED|RESET)/;

/** Which part an unexpected error blames, if it is not our own code. The other outside calls catch their own. */
export function outageBehind(error: unknown): 'disk' | 'database' | undefined {
  // Prisma nests the driver's error at various depths.
  const report = inspect(error, { depth: 5 });
  const codes = [...report.matchAll(/\b(?:code|originalCode): '(\w+)'/g)].map(([, code = '']) => code);
  if (DISK_WORDS.test(report) || codes.some((code) => DISK_CODES.test(code))) return 'disk';
  return DATABASE_WORDS.test(report) || codes.some((code) => DATABASE_CODES.test(code))
    ? 'database'
    : undefined;
}
