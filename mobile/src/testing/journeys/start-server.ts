import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { type Stage, startStage } from '../../../../server/src/testing/backstage-client';

declare global {
  var journeyServer: Stage;
}

export default async function startServer(): Promise<void> {
  const root = join(process.cwd(), '..');
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'prisma', 'server'], { cwd: root });
  globalThis.journeyServer = await startStage(root);
  process.env.JOURNEY_SERVER = JSON.stringify(globalThis.journeyServer);
}
