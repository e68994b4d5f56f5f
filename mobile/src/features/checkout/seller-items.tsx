import type { BagItem } from '@campus-market/core/bag';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/parts/avatar';
import { PickupDetails } from '@/parts/pickup-details';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

interface SellerItemsProps {
  seller: Pick<BagItem, 'sellerUsername' | 'pickup'>;
  children: ReactNode;
}

/** What one seller hands over, and where and when they can. */
export function SellerItems({
  seller: { sellerUsername, pickup },
  children,
}: SellerItemsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.seller}>
        <Avatar username={sellerUsername} size={28} />
        <Text variant="strong" level={2} style={styles.name}>
          From {sellerUsername}
        </Text>
      </View>
      {children}
      <View style={styles.pickup}>
        <PickupDetails pickup={pickup} compact />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  seller: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  pickup: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
