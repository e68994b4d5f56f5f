import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import type { ItemDetails } from '@campus-market/core/orders';

/** What to check before confirming pick-up, from what the listing promised. */
export function checklistOf(item: ItemDetails): string[] {
  return [
    'I have it, and it matches the photos',
    item.edition && `The edition is right: ${item.edition}`,
    item.isbn && `The ISBN is ${item.isbn}`,
    item.brand && `The label says ${item.brand}`,
    item.size && `The size is ${item.size}`,
    item.dimensions && `It measures ${item.dimensions}`,
    `Its condition is as listed: ${CONDITION_LABELS[item.condition].toLowerCase()}`,
  ].filter((line): line is string => Boolean(line));
}
