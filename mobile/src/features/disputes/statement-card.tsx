import type { DisputeCase, Statement } from '@campus-market/core/disputes';
import { DISPUTE_REASON_LABELS } from '@campus-market/core/orders-table';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeAgo } from '@/platform/time-ago';
import { Card } from '@/ui/card';
import { Photo } from '@/ui/photo';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, useTone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function StatementCard({
  dispute,
  statement,
}: {
  dispute: DisputeCase;
  statement: Statement;
}): ReactElement {
  const { author, complaint, text, shared, photos } = statement;
  const [enlarged, enlarge] = useState<string>();
  const { ground } = useTone('info');
  const mine = author === dispute.role;
  const others = author === 'admin' ? 'Campus admin' : dispute.otherUsername;
  return (
    <Card style={author === 'admin' && ground}>
      <View style={[styles.row, styles.byline]}>
        <Text variant="heading" style={styles.author}>
          {mine ? 'You' : others}
        </Text>
        <Text variant="caption">{timeAgo(statement.createdAt)}</Text>
      </View>
      {complaint && <Text variant="label">{DISPUTE_REASON_LABELS[complaint]}</Text>}
      {text !== null && <Text selectable>{text}</Text>}
      {!shared && (
        <Text variant="caption">
          {mine ? 'Only you and the admin can read this.' : 'Wrote to the admin alone.'}
        </Text>
      )}
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map(({ id, url, thumbUrl }, at) => (
            <Touchable key={id} aria-label={`Enlarge photo ${at + 1}`} onPress={() => enlarge(url)}>
              <Photo url={thumbUrl} alt="" style={styles.thumb} />
            </Touchable>
          ))}
        </View>
      )}
      {enlarged !== undefined && (
        <Sheet visible title="Photo" onClose={() => enlarge(undefined)}>
          <Photo url={enlarged} alt="The statement's photo" contentFit="contain" style={styles.large} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  byline: { alignItems: 'baseline', justifyContent: 'space-between' },
  author: { flexShrink: 1 },
  thumb: { width: 72, height: 72, borderRadius: radius.card },
  large: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.card },
});
