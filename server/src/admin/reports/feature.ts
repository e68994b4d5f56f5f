import { filedReportSchema, reportSchema } from '@campus-market/core/reports';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { enforceSharedLimit, type Limit } from '../../platform/limits';
import { fileReport } from './file-report';

const REPORTS: Limit = {
  name: 'reports',
  points: 30,
  seconds: 3600,
  message: 'You can send 30 reports an hour. Try again later.',
};

export const reportsFeature: Feature = {
  routes: [
    route({
      method: 'post',
      path: '/reports',
      summary: 'Report a listing or an order; some reasons open a dispute',
      body: reportSchema,
      reply: filedReportSchema,
      status: 201,
      async handle({ services, student, body }) {
        await enforceSharedLimit(services, REPORTS, student.id);
        return fileReport(services, student, body);
      },
    }),
  ],
};
