export { PickupScreen as default } from '@/features/profile/pickup-screen';
