import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import glyphs from '../../assets/icons.json';
import { type ColorName, useColors } from './theme';

/** To use another of Ionicons, name it in the source and run `npm run icons -w mobile`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, 'icons', require('../../assets/icons.ttf'));
// An icon that is drawn before this is drawn twice. After a failure, each tries again.
Ionicons.loadFont().catch(() => {});

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. Its box keeps the layout still while the font loads. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
