import { router } from 'expo-router';

export function openOffer({ id }: { id: string }): void {
  router.push(`/offer/${id}`);
}
