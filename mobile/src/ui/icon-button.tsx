import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { type ColorName, radius, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'page' | 'ink' | 'plain';
  color?: ColorName;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const colors = useColors();
  const { icon, label, onPress, variant = 'surface', color, count = 0, disabled, style } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && { backgroundColor: colors[variant] }, style]}
    >
      <Icon name={icon} size={22} color={color ?? (variant === 'ink' ? 'onInk' : 'ink')} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  count: { position: 'absolute', top: -2, right: -2 },
});
