import { type ReactElement, useState } from 'react';
import type { PickedPhoto } from '@/platform/pick-photos';
import { Banner } from '@/ui/banner';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { isBlank } from './form-values';
import { ManyItemsSheet } from './many-items-sheet';
import { PurchasesSheet, usePurchases } from './purchases-sheet';
import { ScanBookSheet } from './scan-book-sheet';
import type { ListingForm } from './use-listing-form';
import { usePhotoPicker } from './use-photo-picker';

const MOST_PICKED = 60;

/** The ways to start a blank form other than filling it in. */
export function QuickStarts({ listingForm }: { listingForm: ListingForm }): ReactElement {
  const [sheet, setSheet] = useState<'scan' | 'purchases' | PickedPhoto[]>();
  const picker = usePhotoPicker();
  const purchases = usePurchases();
  const close = (): void => setSheet(undefined);

  async function pickMany(): Promise<void> {
    const picked = await picker.pick('library', MOST_PICKED, `${MOST_PICKED} photos can be picked at once`);
    if (picked.length > 0) setSheet(picked);
  }

  const notice = picker.notice && <Banner tone="warning" message={picker.notice} />;
  return (
    <>
      {isBlank(listingForm.values) && (
        <>
          <ChipRow>
            <Chip icon="barcode-outline" label="Scan a book" onPress={() => setSheet('scan')} />
            <Chip icon="albums-outline" label="List many" onPress={() => void pickMany()} />
            {purchases.owned.length > 0 && (
              <Chip icon="repeat" label="Sell it again" onPress={() => setSheet('purchases')} />
            )}
          </ChipRow>
          {!sheet && notice}
        </>
      )}
      {sheet === 'scan' && <ScanBookSheet listingForm={listingForm} onClose={close} />}
      {sheet === 'purchases' && <PurchasesSheet {...purchases} onClose={close} />}
      {Array.isArray(sheet) && <ManyItemsSheet photos={sheet} notice={notice} onClose={close} />}
    </>
  );
}
