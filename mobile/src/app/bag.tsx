import { BagScreen } from '@/features/bag/bag-screen';
import { forTraders } from '@/parts/standing';

export default forTraders(BagScreen, { title: 'Your bag', back: true });
