import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { enforceSharedLimit, type Limit } from '../../platform/limits';
import { reportOffensiveListing } from './automatic-reports';
import { fileReport } from './file-report';

const REPORTS: Limit = {
  name: 'reports',
  points: 30,
  seconds: 3600,
  message: 'You can send 30 reports an hour. Try again later.',
};

export const reportsFeature: Feature = {
  jobs: [reportOffensiveListing],
  routes: [
    route('POST /reports', async ({ services, student, body }) => {
      await enforceSharedLimit(services, REPORTS, student.id);
      return fileReport(services, student, body);
    }),
  ],
};
