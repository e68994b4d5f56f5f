import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import type { Evidence } from './evidence';

interface SendFooterProps {
  label: string;
  evidence: Evidence;
  sending: { error: Error | null; isPending: boolean };
  onSend: () => void;
}

/** Sends a report or a statement, once its photos are in. */
export function SendFooter({ label, evidence, sending, onSend }: SendFooterProps): ReactElement {
  return (
    <>
      <ErrorBanner error={sending.error} onRetry={onSend} />
      <Button
        label={label}
        needsNetwork
        disabled={evidence.uploading}
        loading={sending.isPending}
        onPress={onSend}
      />
    </>
  );
}
