export { BagScreen as default } from '@/features/bag/bag-screen';
