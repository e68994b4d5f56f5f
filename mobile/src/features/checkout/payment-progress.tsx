import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

const STAGES = {
  checking: { title: 'Checking your payment', message: 'This only takes a moment.' },
  pending: {
    title: 'PayPal is still processing',
    message: 'There’s no need to pay again. You can leave, and we’ll tell you how it ends.',
  },
  unreachable: {
    title: 'We can’t check your payment yet',
    message:
      'Don’t pay again. We keep trying, and if you paid, you get either your order or your money back.',
  },
};

export type PaymentStage = keyof typeof STAGES;

export function PaymentProgress({ stage }: { stage: PaymentStage }): ReactElement {
  const colors = useColors();
  const { title, message } = STAGES[stage];
  return (
    <Screen
      title="Checkout"
      back
      footer={
        stage !== 'checking' && (
          <Button
            label="Go to Orders"
            variant="secondary"
            onPress={() => router.dismissTo('/orders?role=buying')}
          />
        )
      }
    >
      <View role="status" style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />
        <Text variant="section" center>
          {title}
        </Text>
        <Text variant="subtitle" center>
          {message}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.gutter },
  spinner: { marginBottom: space.sm },
});
