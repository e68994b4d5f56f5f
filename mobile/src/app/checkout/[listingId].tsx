import { later } from '@/features/shell/later';
import { forTraders } from '@/parts/standing';

export default forTraders(later('CheckoutScreen'), { title: 'Checkout', back: true });
