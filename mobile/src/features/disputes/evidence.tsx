import { STATEMENT_PHOTOS } from '@campus-market/core/disputes';
import type { Photo as StoredPhoto } from '@campus-market/core/listings';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/platform/api-error';
import { PICK_REFUSALS, type PhotoSource, pickPhotos, type PickRefusal } from '@/platform/pick-photos';
import { shrinkPhoto } from '@/platform/shrink-photo';
import { uploadPhoto } from '@/queries/photos';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { OpenSettingsButton } from '@/ui/open-settings-button';
import { Photo } from '@/ui/photo';
import { radius, space } from '@/ui/theme';
import { toast } from '@/ui/toast';

export interface Evidence {
  photos: StoredPhoto[];
  uploading: boolean;
  refusal: PickRefusal | undefined;
  failure: Error | null;
  add: (source: PhotoSource) => void;
  set: (photos: StoredPhoto[]) => void;
}

/** The photos of one statement. Each is uploaded as it is picked. */
export function useEvidence(): Evidence {
  const [photos, set] = useState<StoredPhoto[]>([]);
  const upload = useMutation({
    async mutationFn(source: PhotoSource) {
      const room = STATEMENT_PHOTOS - photos.length;
      const picked = await pickPhotos(source, room);
      if (typeof picked === 'string') return picked;
      if (picked.length > room) toast(`A statement takes ${STATEMENT_PHOTOS} photos`);
      for (const one of picked.slice(0, room)) {
        const photo = await uploadPhoto(await shrinkPhoto(one));
        set((before) => [...before, photo]);
      }
      return undefined;
    },
  });
  return {
    photos,
    set,
    add: upload.mutate,
    uploading: upload.isPending,
    refusal: upload.data,
    failure: upload.error,
  };
}

export function EvidenceField({ evidence }: { evidence: Evidence }): ReactElement {
  const { photos, uploading, refusal, failure, add, set } = evidence;
  const button = { variant: 'secondary', small: true, needsNetwork: true, style: styles.button } as const;
  return (
    <Field label="Photos (optional)" error={failure ? messageOf(failure) : refusal && PICK_REFUSALS[refusal]}>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, at) => (
            <View key={photo.id}>
              <Photo url={photo.thumbUrl} alt={`Photo ${at + 1}`} style={styles.photo} />
              <View style={styles.remove}>
                <IconButton
                  icon="close"
                  label={`Remove photo ${at + 1}`}
                  onPress={() => set(photos.filter((other) => other !== photo))}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      {photos.length < STATEMENT_PHOTOS && (
        <View style={styles.row}>
          <Button
            {...button}
            label="Camera"
            icon="camera-outline"
            disabled={uploading}
            onPress={() => add('camera')}
          />
          <Button
            {...button}
            label="Library"
            icon="images-outline"
            loading={uploading}
            onPress={() => add('library')}
          />
        </View>
      )}
      {refusal === 'camera_denied' && <OpenSettingsButton />}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  photo: { width: 104, height: 104, borderRadius: radius.card },
  remove: { position: 'absolute', top: 2, right: 2 },
  button: { flexGrow: 1 },
});
