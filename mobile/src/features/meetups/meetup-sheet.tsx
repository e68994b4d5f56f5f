import type { HandOff } from '@campus-market/core/hand-offs';
import { meetupPlaces } from '@campus-market/core/meetup-advice';
import { MEETUP_MAX_DAYS_AHEAD, proposeMeetupSchema } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isApiError } from '@/platform/api-error';
import { useMe } from '@/platform/me';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { ErrorBanner } from '@/ui/error-banner';
import { Field } from '@/ui/field';
import { FormInput } from '@/ui/form-input';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';
import { SlotPicker } from './slot-picker';
import { SlotTiles } from './slot-tiles';
import { TimeWarnings } from './time-warnings';

const FIELDS = ['place', 'startsAt'] as const;

function fieldErrors(error: unknown): [(typeof FIELDS)[number], string][] {
  return FIELDS.flatMap((name) => {
    const message = isApiError(error) && error.fields[name];
    return message ? [[name, message]] : [];
  });
}

export function MeetupSheet({
  handOff,
  order,
  onClose,
}: {
  handOff: HandOff;
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { meetupSpots, timeZone } = useMe().campus;
  const proposal = useOrderStep(order.id, 'propose');
  const [now] = useState(() => new Date());
  const { meetup } = order;
  const spots = meetupPlaces(handOff, meetupSpots);
  const slots = handOff.slots.filter((startsAt) => new Date(startsAt) > now);
  const { control, handleSubmit, setValue, setError } = useForm({
    resolver: zodResolver(proposeMeetupSchema),
    defaultValues: {
      place: meetup?.place ?? spots[0] ?? '',
      startsAt:
        meetup && new Date(meetup.startsAt) > now
          ? meetup.startsAt
          : (slots[0] ?? startOfHour(addDays(now, 1)).toISOString()),
    },
  });
  const place = useWatch({ control, name: 'place' });
  const { field: slot, fieldState: slotState } = useController({ control, name: 'startsAt' });

  // A browser's picker keeps its own value, so it is drawn afresh for a time from a tile.
  const [picks, setPicks] = useState(0);

  function pickSlot(startsAt: string): void {
    slot.onChange(startsAt);
    setPicks(picks + 1);
  }

  const submit = handleSubmit((body) =>
    proposal.mutate(body, {
      onSuccess: onClose,
      onError: (error) => fieldErrors(error).forEach(([name, message]) => setError(name, { message })),
    }),
  );

  return (
    <Sheet
      visible
      title="Suggest a meet-up"
      onClose={onClose}
      footer={<Button label="Send suggestion" needsNetwork loading={proposal.isPending} onPress={submit} />}
    >
      <Field
        label="Date and time"
        hint="In campus time. You both get a reminder before it."
        error={slotState.error?.message}
      >
        <SlotTiles slots={slots} now={now} chosen={slot.value} onPress={pickSlot} />
        <SlotPicker
          key={picks}
          value={slot.value}
          onChange={slot.onChange}
          timeZone={timeZone}
          earliest={now}
          latest={addDays(now, MEETUP_MAX_DAYS_AHEAD)}
        />
      </Field>
      <TimeWarnings startsAt={slot.value} handOff={handOff} />
      <View style={styles.place}>
        <FormInput
          control={control}
          name="place"
          label="Place"
          placeholder="Somewhere public, with people around"
        />
        <ChipRow>
          {spots.map((spot) => (
            <Chip
              key={spot}
              label={spot}
              selected={spot === place}
              onPress={() => setValue('place', spot, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      </View>
      {fieldErrors(proposal.error).length === 0 && <ErrorBanner error={proposal.error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { gap: space.xs },
});
