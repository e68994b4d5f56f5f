import type { StudentDisputeReason } from '@campus-market/core/orders-table';
import { router } from 'expo-router';

export function reportOrder(orderId: string, reason?: StudentDisputeReason): void {
  router.push({ pathname: '/report', params: { orderId, ...(reason && { reason }) } });
}
