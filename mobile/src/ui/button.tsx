import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, radius, space, tones, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { text: 'onInk', fill: colors.ink, border: colors.ink },
  secondary: { text: 'ink', fill: colors.page, border: colors.border },
  accent: { text: 'ink', fill: colors.accentOnInk, border: colors.accentOnInk },
  danger: { text: 'danger', fill: tones.danger.tint, border: tones.danger.border },
  plain: { text: 'accent', fill: 'transparent', border: 'transparent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** For writes: disables the button while offline. */
  needsNetwork?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', small, icon, loading = false, style } = props;
  const online = useOnline();
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      aria-busy={loading}
      disabled={Boolean(props.disabled || loading || (props.needsNetwork && !online))}
      onPress={() => onPress()}
      style={[styles.button, small && styles.small, { backgroundColor: fill, borderColor: border }, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !loading && <Icon name={icon} size={small ? 18 : 20} color={text} />}
      <Text variant={small ? 'control' : 'heading'} color={text} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: 18,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
