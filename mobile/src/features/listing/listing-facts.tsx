import { CATEGORY_FIELDS, FIELD_LABELS } from '@campus-market/core/listing-labels';
import type { Listing } from '@campus-market/core/listings';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SellerCard } from '@/features/students/seller-card';
import { PickupDetails } from '@/parts/pickup-details';
import { IconButton } from '@/ui/icon-button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useCramped } from '@/ui/use-cramped';

interface FactProps {
  label: string;
  value: string;
  children?: ReactNode;
}

function Fact({ label, value, children }: FactProps): ReactElement {
  const styles = useStyles();
  const stacked = useCramped();
  return (
    <View style={styles.fact}>
      <View style={[styles.words, !stacked && styles.columns]}>
        <Text color="secondary" style={!stacked && styles.name}>
          {label}
        </Text>
        <Text variant="strong" selectable style={!stacked && styles.value}>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

async function copyIsbn(isbn: string): Promise<void> {
  await setStringAsync(isbn);
  toast('ISBN copied');
}

function carryingOf({ floor, lift, helpsCarry }: Listing): string {
  const level = floor !== null && (floor === 0 ? 'Ground floor' : `Floor ${floor}`);
  return [level, lift && 'Elevator', helpsCarry && 'Seller helps carry'].filter(Boolean).join(' · ');
}

/** What only the full listing holds. Its condition and category stand above, so they are not repeated. */
export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const carrying = carryingOf(listing);
  return (
    <>
      <Text selectable>{listing.description}</Text>
      {listing.available && listing.pickup && (
        <Section title="Pick-up">
          <PickupDetails pickup={listing.pickup} />
        </Section>
      )}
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
          {carrying ? <Fact label="Getting it out" value={carrying} /> : null}
          <Fact
            label="Listed"
            value={new Date(listing.createdAt).toLocaleDateString('en-US', { dateStyle: 'long' })}
          />
        </View>
      </Section>
      <Section title={listing.mode === 'rent' ? 'Lender' : 'Seller'}>
        <SellerCard listing={listing} />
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
  words: { flex: 1, paddingVertical: space.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { width: 105 },
  value: { flex: 1, minWidth: 0 },
}));
