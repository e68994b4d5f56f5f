import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Icon } from './icon';
import { Text } from './text';
import { space, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} color={checked ? 'accent' : 'secondary'} />
  );
}

export function CheckRow({ label, checked, onChange }: CheckRowProps): ReactElement {
  function toggle(): void {
    haptics.tap();
    onChange(!checked);
  }
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={toggle} style={styles.row}>
      <CheckMark checked={checked} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  label: { flex: 1, paddingVertical: space.xs },
});
