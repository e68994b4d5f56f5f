import { CATEGORY_FIELDS, CONDITION_LABELS, FIELD_LABELS } from '@campus-market/core/listing-labels';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Photo } from '@/ui/photo';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';

/** The order's own copy of the listing, which later edits never change. */
export function ListedItem({ item }: { item: Order['listing'] }): ReactElement {
  const facts = [
    { label: 'Condition', value: CONDITION_LABELS[item.condition] },
    ...CATEGORY_FIELDS[item.category].map((name) => ({ label: FIELD_LABELS[name], value: item[name] })),
  ].filter(({ value }) => value);
  return (
    <Section title="As listed">
      <Text selectable>{item.description}</Text>
      <Card>
        {facts.map(({ label, value }) => (
          <Text key={label} color="secondary" selectable>
            {label}: <Text variant="strong">{value}</Text>
          </Text>
        ))}
      </Card>
      {item.photos.map(({ id, url }, index) => (
        <Photo
          key={id}
          url={url}
          alt={`Photo ${index + 1} of ${item.title}`}
          contentFit="contain"
          style={styles.photo}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
});
