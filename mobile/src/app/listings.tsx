export { MyListingsScreen as default } from '@/features/profile/my-listings-screen';
