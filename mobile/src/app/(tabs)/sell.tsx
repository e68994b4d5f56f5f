import { SellScreen } from '@/features/sell/sell-screen';
import { forTraders } from '@/parts/standing';

export default forTraders(SellScreen, { title: 'Sell' });
