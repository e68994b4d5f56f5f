import type { HandOff } from '@campus-market/core/hand-offs';
import { meetupWarnings } from '@campus-market/core/meetup-advice';
import type { ReactElement } from 'react';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';

export function TimeWarnings({
  startsAt,
  handOff,
}: {
  startsAt: string;
  handOff: HandOff;
}): ReactElement | null {
  const { timeZone } = useMe().campus;
  const warnings = startsAt ? meetupWarnings(new Date(startsAt), handOff, timeZone) : [];
  return warnings.length > 0 ? <Banner tone="warning" message={warnings.join(' ')} /> : null;
}
