export { PaypalScreen as default } from '@/features/profile/paypal-screen';
