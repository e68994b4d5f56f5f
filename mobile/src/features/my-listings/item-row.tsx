import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface ItemRowProps {
  title: string;
  spoken: string;
  cover: { url: string | undefined; thumbhash?: string; faded?: boolean };
  onPress: () => void;
  /** The lines under the title. */
  children: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  below?: ReactNode;
}

/** The shape that a listing and a draft share in My listings. */
export function ItemRow({
  title,
  spoken,
  cover,
  onPress,
  children,
  leading,
  trailing,
  below,
}: ItemRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {leading}
        <Touchable
          role="link"
          aria-label={spoken}
          onPress={() => onPress()}
          style={[styles.summary, !leading && styles.first]}
        >
          {cover.url ? (
            <Photo
              url={cover.url}
              alt=""
              thumbhash={cover.thumbhash}
              style={[styles.photo, cover.faded && styles.faded]}
            />
          ) : (
            <View style={[styles.photo, styles.noPhoto]}>
              <Icon name="image-outline" color="secondary" />
            </View>
          )}
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {children}
          </View>
        </Touchable>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {below}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 88 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  first: { paddingLeft: space.md },
  photo: { width: 64, height: 64, borderRadius: radius.badge },
  noPhoto: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  faded: { opacity: 0.45 },
  words: { flex: 1, gap: 2 },
  trailing: { minWidth: space.md },
}));
