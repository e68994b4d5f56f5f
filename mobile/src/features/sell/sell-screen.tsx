import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AbsenceBanner } from '@/features/listing/absence-banner';
import { counted } from '@/platform/counted';
import { useMe } from '@/platform/me';
import { knownListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { IconButton } from '@/ui/icon-button';
import { SettingsRow } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { LoadingState } from '@/ui/states';
import { askToDeleteDraft, saveDraft, startDrafts, useDrafts } from './drafts';
import { type Draft, isBlank, valuesLike } from './form-values';
import { ListingFields } from './listing-fields';
import { QuickStarts } from './quick-starts';
import { useListingForm } from './use-listing-form';
import { isShownElsewhere, usePublish } from './use-publish';

const TITLE = 'Sell';

function SellForm({ draft, waiting }: { draft: Draft; waiting: number }): ReactElement {
  const { paypalEmail } = useMe();
  const listingForm = useListingForm(draft);
  const { values, submit, uploading } = listingForm;
  const publish = usePublish(listingForm);
  useEffect(() => saveDraft(values), [values]);

  return (
    <Screen
      title={TITLE}
      subtitle={waiting > 0 ? `${counted(waiting, 'more draft')} waiting` : 'To students on your campus'}
      scrollRef={listingForm.scrollRef}
      actions={
        <>
          {!isBlank(values) && (
            <Button label="Clear" variant="plain" small onPress={() => void askToDeleteDraft(values)} />
          )}
          <IconButton
            icon={waiting > 0 ? 'albums-outline' : 'pricetags-outline'}
            label={waiting > 0 ? 'Drafts' : 'My listings'}
            onPress={() => router.push(waiting > 0 ? '/listings?tab=drafts' : '/listings')}
          />
        </>
      }
      footer={
        <>
          {!isShownElsewhere(publish.error) && <ErrorBanner error={publish.error} />}
          <Button
            label={uploading ? 'Uploading photos…' : 'Publish'}
            needsNetwork
            loading={uploading || publish.isPending}
            onPress={() => submit((listing) => publish.mutate(listing))}
          />
        </>
      }
    >
      <AbsenceBanner />
      {!paypalEmail && (
        <SettingsRow
          icon="logo-paypal"
          label="Get paid with PayPal"
          detail="Link it now, or when you publish."
          onPress={() => router.push('/paypal')}
        />
      )}
      <QuickStarts listingForm={listingForm} />
      <ListingFields listingForm={listingForm} />
    </Screen>
  );
}

/** "List another" comes here as `?like=` and the id of the listing just published. */
function useListAnother(ready: boolean): void {
  const { like } = useLocalSearchParams<{ like?: string }>();
  useEffect(() => {
    if (!ready || !like) return;
    const listing = knownListing(like);
    if (listing) startDrafts(valuesLike(listing));
    router.setParams({ like: undefined });
  }, [ready, like]);
}

export function SellScreen(): ReactElement {
  const drafts = useDrafts();
  useListAnother(drafts !== undefined);

  if (drafts) return <SellForm key={drafts[0].draftId} draft={drafts[0]} waiting={drafts.length - 1} />;
  return (
    <Screen title={TITLE}>
      <LoadingState />
    </Screen>
  );
}
