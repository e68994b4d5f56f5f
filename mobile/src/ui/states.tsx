import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isApiError, messageOf } from '@/platform/api-error';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} color="inputBorder" />
      <Text variant="section" center>
        {title}
      </Text>
      {message ? (
        <Text variant="subtitle" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={isApiError(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title="Couldn't load this"
      message={messageOf(error)}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.ink} />
    </View>
  );
}

/** Stands in for data that has not come: a spinner, or why it failed. */
export function NotLoaded({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 40,
  },
  message: { maxWidth: 300 },
  actions: { marginTop: space.md, minWidth: 180, gap: space.sm },
});
