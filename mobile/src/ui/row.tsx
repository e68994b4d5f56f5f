import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, space } from './theme';

// react-native-web colours the thumb of a switch that is on by a prop of its own.
const THUMB = { thumbColor: colors.page, activeThumbColor: colors.page };

interface RowContent {
  label: string;
  detail?: string;
  icon?: IconName;
}

interface SettingsRowProps extends RowContent {
  onPress?: () => void;
  danger?: boolean;
  trailing?: ReactNode;
}

export function SettingsRow({
  label,
  detail,
  icon,
  onPress,
  danger,
  trailing,
}: SettingsRowProps): ReactElement {
  const color = danger ? 'danger' : 'ink';
  return (
    <Card onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.words}>
        <Text variant="heading" color={color}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {trailing}
      {onPress && !danger && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Card>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  return (
    <SettingsRow
      {...content}
      trailing={
        <Switch
          aria-label={content.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          {...THUMB}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56 },
  words: { flex: 1, gap: 2 },
});
