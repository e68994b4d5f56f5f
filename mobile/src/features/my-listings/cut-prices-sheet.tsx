import { cutPrice } from '@campus-market/core/pricing';
import type { OwnListing } from '@campus-market/core/selling';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tellOutcome } from '@/features/listing/use-bulk-action';
import { shortPrice } from '@/parts/listing-wording';
import { counted } from '@/platform/counted';
import { cutPrices } from '@/queries/selling';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const PERCENTS = ['10', '20', '30', '50'].map((value) => ({ value, label: `${value}%` }));

interface CutPricesSheetProps {
  listings: OwnListing[];
  onClose: () => void;
  onDone: () => void;
}

export function CutPricesSheet({ listings, onClose, onDone }: CutPricesSheetProps): ReactElement {
  const [percent, setPercent] = useState(20);
  const cuttable = listings.filter(({ priceCents }) => cutPrice(priceCents, percent) < priceCents);
  const cut = useMutation({
    mutationFn: () =>
      cutPrices({ percent, listings: cuttable.map(({ id, priceCents }) => ({ id, priceCents })) }),
    onSuccess(result): void {
      tellOutcome(cuttable.length, result, 'price', 'cut');
      onDone();
    },
  });
  return (
    <Sheet
      visible
      title="Cut prices"
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={cut.error} />
          <Button
            label={`Cut ${counted(cuttable.length, 'price')} by ${percent}%`}
            needsNetwork
            disabled={cuttable.length === 0}
            loading={cut.isPending}
            onPress={() => cut.mutate()}
          />
        </>
      }
    >
      <Choice
        label="Cut by"
        options={PERCENTS}
        value={String(percent)}
        onChange={(chosen) => setPercent(Number(chosen))}
      />
      <View style={styles.lines}>
        {listings.map(({ id, title, priceCents }) => (
          <View key={id} style={styles.line}>
            <Text numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption">{shortPrice(priceCents)} →</Text>
            <Text variant="price" style={styles.price}>
              {shortPrice(cutPrice(priceCents, percent))}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">Students who saved these hear of it.</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  title: { flex: 1 },
  price: { minWidth: 60, textAlign: 'right' },
});
