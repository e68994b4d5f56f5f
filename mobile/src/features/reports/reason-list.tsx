import { REPORT_REASON_LABELS, type ReportReason } from '@campus-market/core/reports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const LABEL = 'What went wrong?';

interface ReasonListProps {
  reasons: readonly ReportReason[];
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
  error?: string;
}

export function ReasonList({ reasons, value, onChange, error }: ReasonListProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={LABEL} error={error}>
      <View role="radiogroup" aria-label={LABEL} style={styles.list}>
        {reasons.map((reason) => {
          const chosen = reason === value;
          const color = chosen ? 'onInk' : 'ink';
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(reason)}
              style={[styles.reason, chosen && styles.chosen]}
            >
              <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} color={color} />
              <Text variant="strong" color={color} style={styles.label}>
                {REPORT_REASON_LABELS[reason]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 13,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flex: 1 },
}));
