import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SiteLinks } from '@/parts/site-links';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function SmallPrint(): ReactElement {
  return (
    <View style={styles.print}>
      <Text variant="caption" center>
        By signing up, you accept the Terms.
      </Text>
      <SiteLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  print: { marginTop: space.xs, marginBottom: -space.sm },
});
