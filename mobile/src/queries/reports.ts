import type { FiledReport, ReportInput } from '@campus-market/core/reports';
import { api } from '@/platform/api';
import { refreshOrders } from './orders';

export async function fileReport(report: ReportInput): Promise<FiledReport> {
  const filed = await api('POST /reports', { body: report });
  void refreshOrders();
  return filed;
}
