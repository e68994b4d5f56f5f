import { PAGE_SIZE } from '@campus-market/core/page-size';
import { useState } from 'react';
import type { Browse } from './use-browse';

/** With more new listings than this, the old list is not worth keeping. */
const MOST_HELD_BACK = PAGE_SIZE / 2;

/** Holds back cards listed since the feed was opened or refreshed, so that they never push it down under a thumb. */
export function useSteadyList(browse: Browse): Browse {
  const { request, list } = browse;
  const asked = JSON.stringify(request);
  const [shown, setShown] = useState<{ asked: string; upTo: number }>();
  const first = list.cards[0];
  if (shown?.asked !== asked && first && !list.query.isFetching) {
    setShown({ asked, upTo: Math.max(list.query.dataUpdatedAt, Date.parse(first.createdAt)) });
  }

  async function refresh(): Promise<void> {
    setShown({ asked, upTo: Infinity });
    await list.refresh();
    // The fresh page reaches this hook a moment after its fetch has ended.
    setTimeout(() => setShown(undefined));
  }

  const upTo = shown?.asked === asked && !request.sort ? shown.upTo : Infinity;
  const newer = list.cards.filter((card) => Date.parse(card.createdAt) > upTo);
  const holds =
    newer.length <= MOST_HELD_BACK && newer.length < list.cards.length && !newer.some((card) => card.mine);
  return {
    ...browse,
    list: { ...list, refresh, cards: holds ? list.cards.slice(newer.length) : list.cards },
  };
}
