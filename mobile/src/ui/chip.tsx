import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, themedStyles, TOUCH_TARGET } from './theme';
import { toggleState } from './toggle-state';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shows a cross, and is announced as "Remove …". */
  removable?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, icon, removable, disabled }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onInk' : 'chipText';
  return (
    <Touchable
      aria-label={removable ? `Remove ${label}` : label}
      {...(selected !== undefined && !removable && toggleState(selected))}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
