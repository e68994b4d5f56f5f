import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; count?: number }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Equal buttons side by side, of which one is chosen. */
export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon, count = 0 }) => {
        const chosen = value === props.value;
        const color = chosen ? 'onInk' : 'chipText';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text variant="strong" color={color} center style={styles.label}>
              {label}
            </Text>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', gap: space.md },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    padding: space.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
