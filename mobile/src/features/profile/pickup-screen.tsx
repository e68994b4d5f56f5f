import { type Pickup, pickupFormSchema } from '@campus-market/core/pickup';
import { campusDate } from '@campus-market/core/rentals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { updateMe } from '@/queries/me';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { DateField } from '@/ui/date-field';
import { ErrorBanner } from '@/ui/error-banner';
import { Field } from '@/ui/field';
import { FormInput } from '@/ui/form-input';
import { SwitchRow } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useAskBeforeLeaving } from '@/ui/use-ask-before-leaving';
import { useLeaveOnceSaved } from '@/ui/use-leave-once-saved';
import { WeekGrid } from './week-grid';

export function PickupScreen(): ReactElement {
  const { pickup, campus } = useMe();
  const today = campusDate(campus.timeZone, useNow());
  const areas = campus.areas.length > 0 ? campus.areas : campus.meetupSpots;
  const [typing, setTyping] = useState(pickup ? !areas.includes(pickup.area) : areas.length === 0);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(pickupFormSchema),
    defaultValues: pickup ?? { area: '', times: [], lastDay: null },
  });
  const save = useMutation({
    mutationFn: (details: Pickup | null) => updateMe({ pickup: details }),
    onSuccess: (_, details) => toast(details ? 'Shown on all your listings' : 'Pick-up details removed'),
  });
  const handleSave = handleSubmit((details) => save.mutate(details));

  useAskBeforeLeaving(formState.isDirty && !save.isSuccess, {
    title: 'Discard your changes?',
    message: 'Your pick-up details are not saved yet.',
  });
  useLeaveOnceSaved(save.isSuccess);

  return (
    <Screen
      title="Pick-up details"
      back
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button label="Save" needsNetwork loading={save.isPending} onPress={handleSave} />
        </>
      }
    >
      {areas.length > 0 && (
        <Controller
          control={control}
          name="area"
          render={({ field, fieldState }) => (
            <Field label="Where" error={fieldState.error && !typing ? 'Choose an area.' : undefined}>
              <ChipRow>
                {[...areas, ''].map((area) => (
                  <Chip
                    key={area}
                    label={area || 'Other'}
                    selected={area ? !typing && area === field.value : typing}
                    onPress={() => {
                      setTyping(!area);
                      field.onChange(area);
                    }}
                  />
                ))}
              </ChipRow>
            </Field>
          )}
        />
      )}
      {typing && (
        <FormInput
          control={control}
          name="area"
          label="Area"
          placeholder="North Halls"
          hint="The whole campus sees it, so give no room or street address."
        />
      )}
      <Controller
        control={control}
        name="times"
        render={({ field }) => (
          <Field label="Usually free">
            <WeekGrid times={field.value ?? []} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="lastDay"
        render={({ field, fieldState }) => (
          <>
            <SwitchRow
              label="I'm leaving campus"
              detail="Your listings pause after your last day"
              value={typeof field.value === 'string'}
              onChange={(leaving) =>
                field.onChange(leaving ? [today, campus.semesterEndDate].sort()[1] : null)
              }
            />
            {typeof field.value === 'string' && (
              <DateField
                label="Last day"
                value={field.value}
                earliest={today}
                error={fieldState.error && 'Choose a day.'}
                onChange={field.onChange}
              />
            )}
          </>
        )}
      />
      {pickup && (
        <Button
          label="Remove from my listings"
          variant="plain"
          small
          needsNetwork
          onPress={() => save.mutate(null)}
        />
      )}
    </Screen>
  );
}
