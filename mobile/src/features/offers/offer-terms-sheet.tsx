import type { ListingCard } from '@campus-market/core/listings';
import { offerRange } from '@campus-market/core/offer-rules';
import type { OfferTerms } from '@campus-market/core/offers';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { shortPrice } from '@/parts/listing-wording';
import { setOfferTerms } from '@/queries/offers';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Input } from '@/ui/input';
import { amountInputMode } from '@/ui/keyboards';
import { SwitchRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { readAmount } from './typed-amount';
import { usePayoutWords } from './use-payout-words';

interface OfferTermsSheetProps {
  listing: ListingCard;
  terms: OfferTerms;
  onClose: () => void;
}

export function OfferTermsSheet({ listing, terms, onClose }: OfferTermsSheetProps): ReactElement {
  const [firm, setFirm] = useState(terms.firm);
  const [text, setText] = useState(terms.autoAcceptCents ? shortPrice(terms.autoAcceptCents) : '');
  const [tried, setTried] = useState(false);
  const payoutWords = usePayoutWords();
  const save = useMutation({
    mutationFn: (autoAcceptCents: number | null) => setOfferTerms(listing.id, { firm, autoAcceptCents }),
    onSuccess: onClose,
  });
  const amount = firm || text.trim() === '' ? null : readAmount(text, offerRange(listing.priceCents));

  function submit(): void {
    setTried(true);
    if (!amount || amount.ok) save.mutate(amount?.cents ?? null);
  }

  return (
    <Sheet
      visible
      title="Offers"
      onClose={onClose}
      footer={<Button label="Save" needsNetwork loading={save.isPending} onPress={submit} />}
    >
      <SwitchRow
        icon="lock-closed-outline"
        label="Firm price"
        detail="Take no offers"
        value={firm}
        onChange={setFirm}
      />
      {!firm && (
        <Input
          label="Accept at once from"
          placeholder="Optional"
          inputMode={amountInputMode()}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          hint={`Buyers never see this amount. ${(amount?.ok && payoutWords(amount.cents)) || ''}`}
          error={tried && amount?.ok === false ? amount.message : undefined}
        />
      )}
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}
