import { MEETUP_MAX_DAYS_AHEAD, proposeMeetupSchema } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isApiError } from '@/platform/api-error';
import { suggestedSlot } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ErrorBanner } from '@/ui/error-banner';
import { Field } from '@/ui/field';
import { FormInput } from '@/ui/form-input';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';
import { SlotPicker } from './slot-picker';

const FIELDS = ['place', 'startsAt'] as const;

function fieldErrors(error: unknown): [(typeof FIELDS)[number], string][] {
  return FIELDS.flatMap((name) => {
    const message = isApiError(error) && error.fields[name];
    return message ? [[name, message]] : [];
  });
}

export function MeetupSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { meetupSpots, timeZone } = useMe().campus;
  const proposal = useOrderStep(order.id, 'meetup');
  const [now] = useState(() => new Date());
  const { meetup } = order;
  const { control, handleSubmit, setValue, setError } = useForm({
    resolver: zodResolver(proposeMeetupSchema),
    defaultValues: {
      place: meetup?.place ?? '',
      startsAt:
        meetup && new Date(meetup.startsAt) > now
          ? meetup.startsAt
          : suggestedSlot(timeZone, now).toISOString(),
    },
  });
  const place = useWatch({ control, name: 'place' });
  const { field: slot, fieldState: slotState } = useController({ control, name: 'startsAt' });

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
      {meetupSpots.length > 0 && (
        <Field label="Campus spots">
          <View style={styles.spots}>
            {meetupSpots.map((spot) => (
              <Chip
                key={spot}
                label={spot}
                selected={spot === place}
                onPress={() => setValue('place', spot, { shouldValidate: true })}
              />
            ))}
          </View>
        </Field>
      )}
      <FormInput
        control={control}
        name="place"
        label="Place"
        placeholder="Somewhere public, with people around"
      />
      <Field
        label="Date and time"
        hint="In campus time. You both get a reminder before it."
        error={slotState.error?.message}
      >
        <SlotPicker
          value={slot.value}
          onChange={slot.onChange}
          timeZone={timeZone}
          earliest={now}
          latest={addDays(now, MEETUP_MAX_DAYS_AHEAD)}
        />
      </Field>
      {fieldErrors(proposal.error).length === 0 && <ErrorBanner error={proposal.error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spots: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
