import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';
import { useCramped } from './use-cramped';

export const VARIANTS = {
  primary: { text: 'onInk', fill: 'ink', border: 'ink' },
  secondary: { text: 'ink', fill: 'page', border: 'border' },
  accent: { text: 'onAccent', fill: 'accentOnHero', border: 'accentOnHero' },
  danger: { text: 'danger', fill: 'dangerTint', border: 'dangerBorder' },
  plain: { text: 'accent', fill: undefined, border: undefined },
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
  const colors = useColors();
  const { label, onPress, variant = 'primary', small, icon, loading = false, style } = props;
  const online = useOnline();
  const tight = useCramped() && small;
  const { text, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      aria-busy={loading}
      disabled={Boolean(props.disabled || loading || (props.needsNetwork && !online))}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        tight && styles.tight,
        fill && { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !loading && !tight && <Icon name={icon} size={small ? 18 : 20} color={text} />}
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
    borderColor: 'transparent',
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, borderRadius: radius.card },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
