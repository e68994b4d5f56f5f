import { type ReactElement, type ReactNode, use } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { InRowGroup } from './row-group';
import { Text } from './text';
import { space, useColors } from './theme';

interface RowContent {
  label: string;
  detail?: string;
  icon?: IconName;
}

function RowWords({ label, detail, icon, danger }: RowContent & { danger?: boolean }): ReactElement {
  const color = danger ? 'danger' : 'ink';
  return (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.words}>
        <Text variant="heading" color={color}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowContent {
  onPress?: () => void;
  danger?: boolean;
  trailing?: ReactNode;
}

export function SettingsRow({ onPress, trailing, ...words }: SettingsRowProps): ReactElement {
  const grouped = use(InRowGroup);
  return (
    <Card onPress={onPress} style={[styles.row, grouped && styles.grouped]}>
      <RowWords {...words} />
      {trailing}
      {onPress && !words.danger && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Card>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A tap on the words flips the switch too. Keyboards and screen readers use the switch itself. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const grouped = use(InRowGroup);
  // react-native-web colours the thumb of a switch that is on by a prop of its own.
  const thumb = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  return (
    <Card style={[styles.row, grouped && styles.grouped, styles.flush]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={[styles.row, styles.target]}
      >
        <RowWords {...words} />
      </Pressable>
      <Switch
        accessibilityLabel={words.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
        {...thumb}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56 },
  grouped: { minHeight: 52, paddingVertical: space.sm, borderWidth: 0, borderRadius: 0 },
  flush: { paddingVertical: 0 },
  target: { flex: 1, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
