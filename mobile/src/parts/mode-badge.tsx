import { MODE_LABELS, type TradeMode } from '@campus-market/core/listing-labels';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';

/** Nearly everything is for sale, so only Rent has a colour. */
export function ModeBadge({ mode }: { mode: TradeMode }): ReactElement {
  return <Badge label={MODE_LABELS[mode]} tone={mode === 'rent' ? 'info' : 'neutral'} />;
}
