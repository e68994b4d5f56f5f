import type { ReactElement } from 'react';
import { Alert, Modal, Platform, View } from 'react-native';
import { createStore, useStore } from '@/platform/store';
import { Button } from './button';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asked = createStore<(Question & { cancelLabel: string; answer: (agreed: boolean) => void }) | null>(
  null,
);

/** Asks before something that cannot be undone. Phones use their own alert; browsers get `ConfirmHost`. */
export function confirm({ cancelLabel = 'Cancel', ...question }: Question): Promise<boolean> {
  return new Promise((answer) => {
    if (Platform.OS === 'web') {
      asked.get()?.answer(false);
      asked.set({ ...question, cancelLabel, answer });
      return;
    }
    Alert.alert(question.title, question.message, [
      { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
      {
        text: question.confirmLabel,
        style: question.danger ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ]);
  });
}

export function ConfirmHost(): ReactElement | null {
  const styles = useStyles();
  const question = useStore(asked);
  if (!question) return null;
  const close = (agreed: boolean): void => {
    asked.set(null);
    question.answer(agreed);
  };
  return (
    <Modal aria-label={question.title} transparent onRequestClose={() => close(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text variant="section" level={2}>
            {question.title}
          </Text>
          <Text color="secondary" style={styles.message}>
            {question.message}
          </Text>
          <View style={styles.answers}>
            <Button label={question.cancelLabel} variant="secondary" onPress={() => close(false)} />
            <Button
              label={question.confirmLabel}
              variant={question.danger ? 'danger' : 'primary'}
              onPress={() => close(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  message: { marginBottom: space.md },
  // Cancel comes first, and so takes the focus: a stray Enter agrees to nothing.
  answers: { flexDirection: 'column-reverse', gap: space.sm },
}));
