import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import mark from '../../../assets/mark.png';
import { SmallPrint } from './small-print';

const PROMISES: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'school-outline',
    title: 'Only your campus',
    detail: 'Clothing, furniture and books from classmates, a short walk away.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Your money waits',
    detail: 'The seller is paid once you both confirm the hand-off.',
  },
  {
    icon: 'gift-outline',
    title: 'Every trade earns points',
    detail: 'Turn them into credit for the next thing you need.',
  },
];

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <Page
      header={<View style={[styles.statusBar, { height: top }]} />}
      insets={{ top: 0, bottom }}
      footer={
        <>
          <Button label="Sign up / Sign in" onPress={() => router.push('/email')} />
          <SmallPrint />
        </>
      }
    >
      {focused && <StatusBar style="light" />}
      <View style={styles.hero}>
        <Image aria-hidden source={mark} style={styles.mark} />
        <Text level={1} aria-label="Campus Market" color="onHero" center style={styles.wordmark}>
          <Text color="onHero" style={styles.lightWord}>
            CAMPUS
          </Text>
          {'\nMARKET'}
        </Text>
        <Text variant="label" color="accentOnHero" center style={styles.tagline}>
          Buy · Sell · Rent books
        </Text>
      </View>
      <View style={styles.promises}>
        {PROMISES.map(({ icon, title, detail }) => (
          <View key={title} style={styles.promise}>
            <View style={styles.disc}>
              <Icon name={icon} size={22} />
            </View>
            <View style={styles.words}>
              <Text variant="heading">{title}</Text>
              <Text variant="subtitle">{detail}</Text>
            </View>
          </View>
        ))}
      </View>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  statusBar: { backgroundColor: colors.hero },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -space.gutter,
    marginTop: -space.sm,
    paddingBottom: 40,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    backgroundColor: colors.hero,
  },
  mark: { width: 170, height: 170, marginBottom: -space.xl },
  wordmark: { fontSize: 44, lineHeight: 46, fontWeight: '800', letterSpacing: 1 },
  lightWord: { fontSize: 28, lineHeight: 46, fontWeight: '300', letterSpacing: 11 },
  tagline: { marginTop: space.md, letterSpacing: 2 },
  promises: { gap: space.gutter, paddingVertical: space.md },
  promise: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  disc: { padding: 13, borderRadius: radius.round, backgroundColor: colors.surface },
  words: { flex: 1, gap: 2 },
}));
