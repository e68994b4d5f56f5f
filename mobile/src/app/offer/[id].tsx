export { OfferScreen as default } from '@/features/offers/offer-screen';
