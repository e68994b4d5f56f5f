import { toIsbn13 } from '@campus-market/core/isbn';
import { MAX_PHOTOS } from '@campus-market/core/listing-labels';
import { type ReactElement, useEffect, useState } from 'react';
import { Scanner } from '@/parts/scanner';
import { haptics } from '@/platform/haptics';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { LoadingState } from '@/ui/states';
import type { FormPhoto } from './form-values';
import { startUploads, useUploads } from './uploads';
import type { ListingForm } from './use-listing-form';
import { usePhotoPicker } from './use-photo-picker';

const NOT_AN_ISBN =
  "That is a shop's barcode. A book's own starts with 978 or 979, and may be under a sticker.";
const NO_BARCODE = "No book's barcode could be read in that photo. Try again, closer and in good light.";
/** Until the sheet has gone, it holds the focus. */
const CLOSING_MS = 400;

interface ScanBookSheetProps {
  listingForm: ListingForm;
  onClose: () => void;
}

/** A photo is read by the server, and joins the listing's photos. */
export function ScanBookSheet({
  listingForm: { form, values, fill },
  onClose,
}: ScanBookSheetProps): ReactElement {
  const picker = usePhotoPicker();
  const [wrongCode, setWrongCode] = useState(false);
  const [photos, setPhotos] = useState<FormPhoto[]>([]);
  const [upload] = useUploads(photos);
  const photographed = upload?.photo?.isbn;
  const hasRoom = values.photos.length < MAX_PHOTOS;

  useEffect(() => {
    if (!photographed) return;
    const others = form.getValues('photos').filter(({ id }) => id !== photos[0]?.id);
    fill({ category: 'books', isbn: photographed, ...(hasRoom && { photos: [...others, ...photos] }) });
    onClose();
  }, [photographed, photos, hasRoom, form, fill, onClose]);

  function handleScan(code: string): void {
    const isbn = toIsbn13(code);
    setWrongCode(!isbn);
    if (!isbn) return;
    haptics.success();
    fill({ category: 'books', isbn });
    onClose();
  }

  async function handleUsePhoto(): Promise<void> {
    setPhotos(startUploads(await picker.pick('library', 1, 'One photo is read at a time')));
  }

  function handleType(): void {
    fill({ category: 'books' });
    onClose();
    setTimeout(() => form.setFocus('isbn'), CLOSING_MS);
  }

  const unread = upload?.problem?.message ?? (upload?.photo && !photographed ? NO_BARCODE : undefined);
  const problem = unread ?? (wrongCode ? NOT_AN_ISBN : picker.notice);
  return (
    <Sheet visible title="Scan a book" onClose={onClose}>
      {upload && !unread ? (
        <LoadingState label="Reading the barcode" />
      ) : (
        <Scanner
          type="ean13"
          hint="Point at the barcode on the back cover."
          onScan={handleScan}
          onUsePhoto={() => void handleUsePhoto()}
        />
      )}
      {problem && <Banner tone="warning" message={problem} />}
      <Button label="Type the ISBN" variant="plain" small onPress={handleType} />
    </Sheet>
  );
}
