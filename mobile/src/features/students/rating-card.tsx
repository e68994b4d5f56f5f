import type { Order } from '@campus-market/core/orders';
import {
  RATING_DAYS,
  RATING_TAGS,
  type RatingTag,
  tagsFor,
  type Thumb,
} from '@campus-market/core/rating-tags';
import type { Rating } from '@campus-market/core/students';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { haptics } from '@/platform/haptics';
import { useOnline } from '@/platform/online';
import { toggled } from '@/platform/toggled';
import { rate, useRatings } from '@/queries/students';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';

const HIDDEN = `Hidden until you both rate, or for ${RATING_DAYS} days.`;
const SURE = {
  title: 'Give a thumbs down?',
  message: "It shows on their page, and can't be changed.",
  confirmLabel: 'Yes, thumbs down',
};

function verdict(who: string, { thumb, tags }: Rating): string {
  return [`${who} a thumbs ${thumb}`, ...tags.map((tag) => RATING_TAGS[tag].label)].join(' · ');
}

/** Rates the other side of a hand-off in one tap, then offers tags. */
export function RatingCard({ order }: { order: Order }): ReactElement | null {
  const { data: ratings } = useRatings(order.id);
  const online = useOnline();
  const [tagging, setTagging] = useState(false);
  // In turn, so that the last tap is the one that stays.
  const send = useMutation({
    mutationFn: (rating: Rating) => rate(order.id, rating),
    scope: { id: 'rating' },
  });
  if (!ratings) return null;
  const { open, theirs } = ratings;

  async function handleThumb(thumb: Thumb): Promise<void> {
    if (thumb === 'down' && !(await confirm(SURE))) return;
    setTagging(true);
    send.mutate({ thumb, tags: [] }, { onSuccess: haptics.success });
  }

  if (!ratings.mine) {
    if (!open)
      return (
        theirs && (
          <FactCard
            icon={`thumbs-${theirs.thumb}`}
            title="Your rating"
            detail={verdict('They gave you', theirs)}
          />
        )
      );
    return (
      <FactCard icon="people-outline" title={`How was ${order.otherUsername}?`} detail={HIDDEN}>
        <ButtonRow>
          {(['up', 'down'] as const).map((thumb) => (
            <Button
              key={thumb}
              label={`Thumbs ${thumb}`}
              icon={thumb === 'up' ? 'thumbs-up-outline' : 'thumbs-down-outline'}
              variant="secondary"
              small
              needsNetwork
              disabled={send.isPending}
              onPress={() => handleThumb(thumb)}
            />
          ))}
        </ButtonRow>
        <ErrorBanner error={send.error} />
      </FactCard>
    );
  }

  const { thumb, tags } = send.isPending ? send.variables : ratings.mine;
  const toggle = (tag: RatingTag): void => send.mutate({ thumb, tags: toggled(tags, tag) });
  return (
    <FactCard
      icon={`thumbs-${thumb}`}
      title={`You gave a thumbs ${thumb}`}
      detail={theirs ? verdict('They gave you', theirs) : open ? HIDDEN : 'It shows on their page.'}
    >
      {open && (tagging || !theirs) && (
        <ChipRow>
          {tagsFor(order.role, thumb).map((tag) => (
            <Chip
              key={tag}
              label={RATING_TAGS[tag].label}
              selected={tags.includes(tag)}
              disabled={!online}
              onPress={() => toggle(tag)}
            />
          ))}
        </ChipRow>
      )}
      <ErrorBanner error={send.error} />
    </FactCard>
  );
}
