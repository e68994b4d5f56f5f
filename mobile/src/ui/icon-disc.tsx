import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { radius, type Tone, useTone } from './theme';

export function IconDisc({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { text, ground } = useTone(tone);
  return (
    <View style={[styles.disc, ground]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
