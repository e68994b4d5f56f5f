import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, type Tone, useTone } from './theme';
import { useAnnouncement } from './use-announcement';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  ink: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Shown under the words: a button, say. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone = 'info', icon, title, message, children, style }: BannerProps): ReactElement {
  const { text, ground } = useTone(tone);
  useAnnouncement(tone === 'danger' && [title, message].filter(Boolean).join('. '));
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.banner, ground, style]}>
      <Icon name={icon ?? ICONS[tone]} color={text} />
      <View style={styles.body}>
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" color={text}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="subtitle" color={text}>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radius.card, borderWidth: 1 },
  body: { flex: 1, gap: space.sm },
  words: { gap: 2 },
});
