import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBytecode } from './bytecode';
import { checkNativeProjects } from './native-projects';
import { checkWebKitSale } from './webkit-sale';

// All that can be proved about phones without one, beyond `npm test`. Arguments choose among the parts.
const PARTS: Record<string, (scratch: string) => Promise<string>> = {
  projects: checkNativeProjects,
  webkit: checkWebKitSale,
  bytecode: checkBytecode,
};

const scratch = await mkdtemp(join(tmpdir(), 'campus-market-phone-'));
for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS)) {
  try {
    const check = PARTS[name];
    if (!check) throw new Error(`The parts are ${Object.keys(PARTS).join(', ')}.`);
    console.log(`ok      ${name}: ${await check(scratch)}`);
  } catch (error) {
    console.error(`FAILED  ${name}:`, error);
    process.exitCode = 1;
  }
}
await rm(scratch, { recursive: true });
