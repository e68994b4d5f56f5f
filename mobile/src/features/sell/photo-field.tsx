import { MAX_PHOTOS } from '@campus-market/core/listing-labels';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { PhotoSource } from '@/platform/pick-photos';
import { Banner } from '@/ui/banner';
import { Field } from '@/ui/field';
import { OpenSettingsButton } from '@/ui/open-settings-button';
import type { FormPhoto } from './form-values';
import { AddTile, PhotoTile, Tiles } from './photo-tile';
import { cancelUploads, startUploads } from './uploads';
import type { ListingForm } from './use-listing-form';
import { usePhotoPicker } from './use-photo-picker';

export function PhotoField({ form, values: { photos }, uploads, fill }: ListingForm): ReactElement {
  const { fieldState } = useController({ control: form.control, name: 'photos' });
  const picker = usePhotoPicker();
  const room = MAX_PHOTOS - photos.length;
  const wide = photos.length === 0;
  const without = ({ id }: FormPhoto): FormPhoto[] => photos.filter((other) => other.id !== id);
  const problems = uploads.flatMap(({ problem }, at) =>
    problem ? `Photo ${at + 1}: ${problem.message}` : [],
  );

  async function add(source: PhotoSource): Promise<void> {
    const picked = await picker.pick(source, room, `A listing has at most ${MAX_PHOTOS} photos`);
    if (picked.length > 0) fill({ photos: [...form.getValues('photos'), ...startUploads(picked)] });
  }

  function remove(photo: FormPhoto): void {
    fill({ photos: without(photo) });
    cancelUploads([photo]);
  }

  return (
    <Field
      label={`Photos · ${wide ? 'up to' : `${photos.length} of`} ${MAX_PHOTOS}`}
      error={problems[0] ?? fieldState.error?.message}
      hint={photos.length > 1 ? 'Tap a photo to make it the cover.' : undefined}
    >
      <Tiles>
        {photos.map((photo, at) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            upload={uploads[at] ?? {}}
            number={at + 1}
            onMakeCover={() => fill({ photos: [photo, ...without(photo)] })}
            onRemove={() => remove(photo)}
          />
        ))}
        {room > 0 && (
          <>
            <AddTile
              icon="camera-outline"
              label="Take photo"
              wide={wide}
              onPress={() => void add('camera')}
            />
            <AddTile
              icon="images-outline"
              label="Choose photos"
              wide={wide}
              onPress={() => void add('library')}
            />
          </>
        )}
      </Tiles>
      {picker.notice && (
        <Banner tone="warning" message={picker.notice}>
          {picker.cameraDenied && <OpenSettingsButton />}
        </Banner>
      )}
    </Field>
  );
}
