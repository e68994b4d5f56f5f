import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, colors, typography } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading for screen readers. A screen's own title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color, center, level, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles.base,
        variants[variant],
        color && { color: colors[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  base: { color: colors.ink },
  center: { textAlign: 'center' },
});
