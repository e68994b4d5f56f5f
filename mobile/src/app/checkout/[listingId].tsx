import { CheckoutScreen } from '@/features/checkout/checkout-screen';
import { forTraders } from '@/parts/standing';

export default forTraders(CheckoutScreen, { title: 'Checkout', back: true });
