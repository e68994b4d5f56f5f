import { SITE_PAGE_NAMES, SITE_PAGES } from '@campus-market/core/site-pages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSitePage } from '@/platform/site-pages';
import { Button } from '@/ui/button';

/** Terms, Privacy and Help, in one line. */
export function SiteLinks(): ReactElement {
  return (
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
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
