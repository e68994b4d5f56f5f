import type { Listing } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@/platform/counted';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { StudentRow } from './student-row';

export function SellerCard({ listing }: { listing: Listing }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <StudentRow username={listing.sellerUsername} detail={counted(listing.sellerTrades, 'trade')} />
      {!listing.mine && (
        <View style={styles.assurance}>
          <Icon name="shield-checkmark-outline" color="accent" />
          <Text variant="caption" style={styles.words}>
            A student on your campus. They are paid only after you both confirm the hand-off.
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
}));
