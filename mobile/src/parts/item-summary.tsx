import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useCramped } from '@/ui/use-cramped';

interface ItemSummaryProps {
  title: string;
  caption: string;
  photo: { thumbUrl: string } | undefined;
  thumbhash?: string;
  /** Beside the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ItemSummary({
  title,
  caption,
  photo,
  thumbhash,
  trailing,
  children,
}: ItemSummaryProps): ReactElement {
  const cramped = useCramped();
  const side = cramped ? 48 : 72;
  return (
    <View style={styles.item}>
      {photo && (
        <Photo
          url={photo.thumbUrl}
          thumbhash={thumbhash}
          alt=""
          style={[styles.photo, { width: side, height: side }]}
        />
      )}
      <View style={styles.words}>
        <View style={!cramped && styles.top}>
          <Text variant="heading" numberOfLines={2} style={!cramped && styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
        <Text variant="caption">{caption}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { borderRadius: radius.card },
  words: { flex: 1, gap: 3 },
  top: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1, minWidth: 0 },
});
