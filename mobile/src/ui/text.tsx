import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, textColors, type TextVariant, typography, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading for screen readers. A screen's own title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color, center, level, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        variants[variant],
        { color: colors[color ?? textColors[variant] ?? 'ink'] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
});
