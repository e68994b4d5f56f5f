import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isPhotoGone } from '@/queries/photos';
import { Badge } from '@/ui/badge';
import { Icon, type IconName } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { FormPhoto } from './form-values';
import { markGone, retryUpload, type Upload } from './uploads';

const HALF_GAP = space.xs;

export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().tiles}>{children}</View>;
}

export function Tile({ badge, children }: { badge?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <View style={styles.tile}>
        {children}
        {badge ? <Badge label={badge} tone="ink" style={styles.badge} /> : null}
      </View>
    </View>
  );
}

interface AddTileProps {
  icon: IconName;
  label: string;
  wide: boolean;
  onPress: () => void;
}

export function AddTile({ icon, label, wide, onPress }: AddTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slot, wide && styles.wide]}>
      <Touchable onPress={onPress} style={[styles.tile, styles.add]}>
        <Icon name={icon} size={26} color="accent" />
        <Text variant="control" center>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

interface PhotoTileProps {
  photo: FormPhoto;
  upload: Upload;
  number: number;
  onMakeCover: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, upload, number, onMakeCover, onRemove }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { uri, photo: sent, problem } = upload;
  const url = sent?.thumbUrl ?? uri;
  const hopeless = problem && !problem.canRetry;

  async function handleBroken(): Promise<void> {
    if (sent && !problem && (await isPhotoGone(sent.id))) markGone(photo);
  }

  return (
    <Tile badge={number === 1 && !problem ? 'Cover' : undefined}>
      {url ? (
        <Photo url={url} alt="" onError={() => void handleBroken()} style={StyleSheet.absoluteFill} />
      ) : null}
      {problem ? (
        <Touchable
          aria-label={hopeless ? `Remove photo ${number}` : `Retry photo ${number}`}
          onPress={hopeless ? onRemove : () => retryUpload(photo)}
          style={[styles.veil, styles.marked]}
        >
          <Icon name={hopeless ? 'alert-circle' : 'refresh'} size={24} color="onHero" />
          <Badge label={hopeless ? 'Remove' : 'Retry'} tone="danger" style={styles.centred} />
        </Touchable>
      ) : sent ? (
        <Touchable
          aria-label={number === 1 ? 'Cover photo' : `Make photo ${number} the cover`}
          onPress={onMakeCover}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator aria-label="Uploading photo" color={colors.onHero} style={styles.veil} />
      )}
      {!hopeless && (
        <Touchable aria-label={`Remove photo ${number}`} onPress={onRemove} style={styles.remove}>
          <View style={styles.cross}>
            <Icon name="close" size={16} color="onInk" />
          </View>
        </Touchable>
      )}
    </Tile>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  slot: { width: '33.33%', aspectRatio: 1, padding: HALF_GAP },
  wide: { width: '50%', aspectRatio: 1.6 },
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
  centred: { alignSelf: 'center' },
  veil: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.scrim,
  },
  marked: { borderWidth: 2, borderRadius: radius.card, borderColor: colors.danger },
  badge: { position: 'absolute', bottom: 6, left: 6, pointerEvents: 'none' },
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
