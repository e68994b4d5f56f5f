import {
  CATEGORY_FIELDS,
  CATEGORY_LABELS,
  CONDITION_LABELS,
  FIELD_LABELS,
} from '@campus-market/core/listing-labels';
import type { Listing } from '@campus-market/core/listings';
import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '@/platform/counted';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { toast } from '@/ui/toast';

interface FactProps {
  label: string;
  value: string;
  children?: ReactNode;
}

function Fact({ label, value, children }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Text color="secondary" style={styles.name}>
        {label}
      </Text>
      <Text variant="strong" selectable style={styles.value}>
        {value}
      </Text>
      {children}
    </View>
  );
}

async function copyIsbn(isbn: string): Promise<void> {
  await setStringAsync(isbn);
  toast('ISBN copied');
}

function Seller({ listing }: { listing: Listing }): ReactElement {
  const styles = useStyles();
  const { sellerUsername, sellerTrades, mine } = listing;
  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.avatar}>
          <Icon name="person" color="accentOnHero" />
        </View>
        <View style={styles.fill}>
          <Text variant="heading">{mine ? `${sellerUsername} (you)` : sellerUsername}</Text>
          <Text variant="caption">
            {sellerTrades > 0 ? counted(sellerTrades, 'completed trade') : 'No completed trades yet'}
          </Text>
        </View>
      </View>
      {!mine && (
        <View style={[styles.line, styles.assurance]}>
          <Icon name="shield-checkmark-outline" color="accent" />
          <Text variant="caption" style={styles.fill}>
            A student on your campus. They are paid only after you both confirm the hand-off.
          </Text>
        </View>
      )}
    </Card>
  );
}

/** What only the full listing holds: its description, its category's fields and its seller. */
export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  return (
    <>
      <Text selectable>{listing.description}</Text>
      <Section title="Details">
        <View>
          {CATEGORY_FIELDS[listing.category].map((field) => {
            const value = listing[field];
            return value ? (
              <Fact key={field} label={FIELD_LABELS[field]} value={value}>
                {field === 'isbn' && (
                  <IconButton
                    icon="copy-outline"
                    label="Copy ISBN"
                    variant="plain"
                    color="accent"
                    onPress={() => void copyIsbn(value)}
                  />
                )}
                {field === 'courseCode' && (
                  <IconButton
                    icon="library-outline"
                    label={`All books for ${value}`}
                    variant="plain"
                    color="accent"
                    onPress={() => router.push({ pathname: '/search', params: { q: value } })}
                  />
                )}
              </Fact>
            ) : null;
          })}
          <Fact label="Condition" value={CONDITION_LABELS[listing.condition]} />
          <Fact label="Category" value={CATEGORY_LABELS[listing.category]} />
          <Fact label="Listed" value={format(listing.createdAt, 'MMMM d, yyyy')} />
        </View>
      </Section>
      <Section title={listing.mode === 'rent' ? 'Lender' : 'Seller'}>
        <Seller listing={listing} />
      </Section>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { width: '30%' },
  value: { flex: 1, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  assurance: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.hero,
  },
  fill: { flex: 1 },
}));
