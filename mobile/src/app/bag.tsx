import { later } from '@/features/shell/later';
import { forTraders } from '@/parts/standing';

export default forTraders(later('BagScreen'), { title: 'Your bag', back: true });
