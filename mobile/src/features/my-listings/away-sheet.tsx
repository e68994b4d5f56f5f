import { campusDate } from '@campus-market/core/rentals';
import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { type ReactElement, useState } from 'react';
import { useMe } from '@/platform/me';
import { updateMe } from '@/queries/me';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function AwaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { timeZone } = useMe().campus;
  const inDays = (days: number): string => campusDate(timeZone, addDays(new Date(), days));
  const [awayUntil, setAwayUntil] = useState(inDays(7));
  const save = useMutation({ mutationFn: updateMe, onSuccess: onClose });
  return (
    <Sheet
      visible
      title="Away until…"
      onClose={onClose}
      footer={
        <Button
          label="Hide my listings"
          needsNetwork
          disabled={!awayUntil}
          loading={save.isPending}
          onPress={() => save.mutate({ awayUntil })}
        />
      }
    >
      <Text color="secondary">
        Nobody can see or buy your listings until you are back. Orders already paid for go on.
      </Text>
      <DateField
        label="Back on"
        value={awayUntil}
        onChange={setAwayUntil}
        earliest={inDays(1)}
        latest={inDays(365)}
      />
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}
