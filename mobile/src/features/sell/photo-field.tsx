import { MAX_PHOTOS } from '@campus-market/core/listing-labels';
import type { Photo as ListingPhoto } from '@campus-market/core/listings';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '@/platform/online';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Field } from '@/ui/field';
import { Icon, type IconName } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Upload, Uploads } from './use-uploads';

const HALF_GAP = space.xs;

interface PhotoFieldProps {
  photos: ListingPhoto[];
  onChange: (photos: ListingPhoto[]) => void;
  uploads: Uploads;
  error?: string;
}

function Tile({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <View style={styles.tile}>{children}</View>
    </View>
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.remove}>
      <View style={styles.cross}>
        <Icon name="close" size={16} color="onInk" />
      </View>
    </Touchable>
  );
}

function PendingTile({
  upload: { asset, error },
  uploads,
}: {
  upload: Upload;
  uploads: Uploads;
}): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Tile>
      <Photo url={asset.uri} alt="" style={styles.fill} />
      {error ? (
        <>
          <Touchable aria-label="Retry upload" onPress={() => void uploads.retry(asset)} style={styles.veil}>
            <Icon name="refresh" size={24} color="onHero" />
            <Badge label="Retry" tone="danger" style={styles.centred} />
          </Touchable>
          <RemoveButton label="Remove failed photo" onPress={() => uploads.discard(asset)} />
        </>
      ) : (
        <View style={styles.veil}>
          <ActivityIndicator aria-label="Uploading photo" color={colors.onHero} />
        </View>
      )}
    </Tile>
  );
}

function AddTile({
  icon,
  label,
  wide,
  onPress,
}: {
  icon: IconName;
  label: string;
  wide: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slot, wide && styles.wide]}>
      <Touchable disabled={!useOnline()} onPress={onPress} style={[styles.tile, styles.add]}>
        <Icon name={icon} size={26} color="accent" />
        <Text variant="control" center>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

export function PhotoField({ photos, onChange, uploads, error }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const room = MAX_PHOTOS - photos.length - uploads.pending.length;
  const wide = room === MAX_PHOTOS;
  const without = (photo: ListingPhoto): ListingPhoto[] => photos.filter((other) => other !== photo);
  return (
    <Field
      label={wide ? 'Photos' : `Photos · ${MAX_PHOTOS - room} of ${MAX_PHOTOS}`}
      error={uploads.pending.find((upload) => upload.error)?.error ?? error}
      hint={photos.length > 1 ? 'Tap a photo to make it the cover.' : `Up to ${MAX_PHOTOS}. Show any wear.`}
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Tile key={photo.id}>
            <Touchable
              aria-label={index === 0 ? 'Cover photo' : `Make photo ${index + 1} the cover`}
              onPress={() => onChange([photo, ...without(photo)])}
              style={styles.fill}
            >
              <Photo url={photo.thumbUrl} alt="" style={styles.fill} />
              {index === 0 && <Badge label="Cover" tone="ink" style={styles.cover} />}
            </Touchable>
            <RemoveButton label={`Remove photo ${index + 1}`} onPress={() => onChange(without(photo))} />
          </Tile>
        ))}
        {uploads.pending.map((upload, index) => (
          <PendingTile key={`${upload.asset.uri} ${index}`} upload={upload} uploads={uploads} />
        ))}
        {room > 0 && (
          <>
            <AddTile
              icon="camera-outline"
              label="Take photo"
              wide={wide}
              onPress={() => void uploads.pick('camera', room)}
            />
            <AddTile
              icon="images-outline"
              label="Choose photos"
              wide={wide}
              onPress={() => void uploads.pick('library', room)}
            />
          </>
        )}
      </View>
      {uploads.notice && <Banner tone="warning" message={uploads.notice} />}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  slot: { width: '33.33%', aspectRatio: 1, padding: HALF_GAP },
  wide: { width: '50%', aspectRatio: 1.5 },
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  fill: { flex: 1 },
  centred: { alignSelf: 'center' },
  veil: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.scrim,
  },
  cover: { position: 'absolute', bottom: 6, left: 6 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 6,
  },
  cross: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.ink },
}));
