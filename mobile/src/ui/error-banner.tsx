import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isApiError, messageOf } from '@/platform/api-error';
import { Banner } from './banner';
import { Button } from './button';

interface ErrorBannerProps {
  error: unknown;
  /** Offered as Retry when the call got no answer, or the fault was the server's. */
  onRetry?: () => void;
}

/** Says why an action failed. Draws nothing without an error. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  const refused = isApiError(error) && error.status >= 400 && error.status < 500;
  return (
    <Banner tone="danger" message={messageOf(error)}>
      {onRetry && !refused && (
        <Button label="Retry" variant="secondary" small onPress={onRetry} style={styles.retry} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start' },
});
