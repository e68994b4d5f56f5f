import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { useMe } from '@/platform/me';
import { publishListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';
import { SettingsRow } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { LoadingState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { loadDraft, saveDraft } from './draft';
import { blankValues, type FormValues, isBlank } from './form-values';
import { ListingFields } from './listing-fields';
import { useListingForm } from './use-listing-form';

const HEADER = { title: 'Sell', subtitle: 'Only students on your campus see it' };

async function promptForPaypal(): Promise<void> {
  const agreed = await confirm({
    title: 'Link PayPal to publish',
    message: "That's where your money goes after the hand-off. Your listing is kept here as a draft.",
    confirmLabel: 'Link PayPal',
    cancelLabel: 'Not now',
  });
  if (agreed) router.push('/paypal');
}

function SellForm({ draft, onStartOver }: { draft: FormValues; onStartOver: () => void }): ReactElement {
  const { paypalEmail } = useMe();
  const listingForm = useListingForm(draft);
  const { values, submit, uploading } = listingForm;
  useEffect(() => void saveDraft(values), [values]);

  const publish = useMutation({
    mutationFn: publishListing,
    onSuccess: (listing) => {
      haptics.success();
      toast('Your listing is live');
      router.push(`/listing/${listing.id}`);
      onStartOver();
    },
    onError: (error) =>
      isApiError(error, 'paypal_required') ? void promptForPaypal() : listingForm.showRefusal(error),
  });

  async function handleClear(): Promise<void> {
    const agreed = await confirm({
      title: 'Clear this draft?',
      message: 'Its photos and all that you typed will be gone.',
      confirmLabel: 'Clear draft',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed) onStartOver();
  }

  return (
    <Screen
      {...HEADER}
      scrollRef={listingForm.scrollRef}
      actions={
        !isBlank(values) && <Button label="Clear" variant="plain" small onPress={() => void handleClear()} />
      }
      footer={
        <>
          {!isApiError(publish.error, 'paypal_required') && <ErrorBanner error={publish.error} />}
          <Button
            label={uploading ? 'Uploading photos…' : 'Publish'}
            needsNetwork
            loading={uploading || publish.isPending}
            onPress={() => submit((listing) => publish.mutate(listing))}
          />
        </>
      }
    >
      {!paypalEmail && (
        <SettingsRow
          icon="logo-paypal"
          label="Get paid with PayPal"
          detail="Link it now, or when you publish."
          onPress={() => router.push('/paypal')}
        />
      )}
      <ListingFields {...listingForm} />
    </Screen>
  );
}

export function SellScreen(): ReactElement {
  const [draft, setDraft] = useState<FormValues>();
  useEffect(() => void loadDraft().then(setDraft), []);
  if (draft)
    return <SellForm key={draft.draftId} draft={draft} onStartOver={() => setDraft(blankValues())} />;
  return (
    <Screen {...HEADER}>
      <LoadingState />
    </Screen>
  );
}
