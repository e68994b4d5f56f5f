export { MyListingsScreen as default } from '@/features/my-listings/my-listings-screen';
