import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/platform/navigation';
import { useOnline } from '@/platform/online';
import { IconButton } from './icon-button';
import { OfflineBanner } from './offline-banner';
import { Page, type PageContent, TitleBar } from './page';
import { Text } from './text';
import { space } from './theme';

interface ScreenProps extends PageContent {
  title: string;
  subtitle?: string;
  /** For a screen above the tabs: a Back button and a small title. A function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** Drawn in place of the usual header. */
  header?: ReactNode;
  /** When the data on screen was fetched, for the Offline banner. */
  updatedAt?: number;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  header,
  updatedAt,
  ...content
}: ScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const online = useOnline();
  const usualHeader = back ? (
    <TitleBar
      title={title}
      subtitle={subtitle}
      actions={actions}
      leading={<IconButton icon="chevron-back" label="Back" onPress={back === true ? goBack : back} />}
    />
  ) : (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="title" level={1}>
          {title}
        </Text>
        {subtitle ? <Text variant="subtitle">{subtitle}</Text> : null}
      </View>
      {actions}
    </View>
  );
  return (
    <Page
      {...content}
      // Under a tab, the tab bar already clears the home bar.
      insets={{ top, bottom: back ? bottom : 0 }}
      header={
        <>
          {header ?? usualHeader}
          {!online && <OfflineBanner updatedAt={updatedAt} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  titles: { flex: 1 },
});
