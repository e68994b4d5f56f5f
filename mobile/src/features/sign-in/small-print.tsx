import { SITE_PAGE_NAMES, SITE_PAGES } from '@campus-market/core/site-pages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSitePage } from '@/platform/site-pages';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function SmallPrint(): ReactElement {
  return (
    <View style={styles.print}>
      <Text variant="caption" center>
        By signing up, you accept the Terms.
      </Text>
      <View style={styles.links}>
        {SITE_PAGE_NAMES.map((page) => (
          <Button
            key={page}
            label={SITE_PAGES[page]}
            variant="plain"
            small
            onPress={() => openSitePage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { marginTop: space.xs, marginBottom: -space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
