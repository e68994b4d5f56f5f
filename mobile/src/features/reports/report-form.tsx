import {
  type FiledReport,
  opensDispute,
  reportFieldsSchema,
  type ReportInput,
  type ReportReason,
} from '@campus-market/core/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { refreshOrders } from '@/features/orders/queries';
import { http } from '@/platform/http';
import { goBack } from '@/platform/navigation';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';
import { FormInput } from '@/ui/form-input';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { ReasonList } from './reason-list';

interface ReportFormProps {
  title: string;
  about: { orderId: string } | { listingId: string };
  reasons: readonly ReportReason[];
  /** Chosen at the start, if it is one of `reasons`. */
  suggested?: string;
}

async function fileReport(report: ReportInput): Promise<void> {
  const { data } = await http.post<FiledReport>('/reports', report);
  void refreshOrders();
  toast(data.disputeOpened ? 'Dispute opened. An admin will review it' : 'Thanks. An admin will take a look');
  goBack();
}

export function ReportForm({ title, about, reasons, suggested }: ReportFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: { reason: reasons.find((reason) => reason === suggested), text: '' },
  });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const send = useMutation({ mutationFn: fileReport });
  const handleSend = form.handleSubmit((fields) => send.mutate({ ...about, ...fields }));

  async function handleBack(): Promise<void> {
    const mayLeave =
      form.getValues('text').trim() === '' ||
      (await confirm({
        title: 'Discard this report?',
        message: 'What you wrote has not been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        danger: true,
      }));
    if (mayLeave) goBack();
  }

  return (
    <Screen
      title={title}
      back={handleBack}
      footer={
        <>
          <ErrorBanner error={send.error} onRetry={handleSend} />
          <Button label="Send report" needsNetwork loading={send.isPending} onPress={handleSend} />
        </>
      }
    >
      <ReasonList
        reasons={reasons}
        value={reason.value}
        onChange={reason.onChange}
        error={fieldState.error?.message}
      />
      {opensDispute(reason.value) && (
        <Banner
          tone="warning"
          title="This opens a dispute"
          message="Any payout not yet sent is held until an admin decides."
        />
      )}
      <FormInput
        control={form.control}
        name="text"
        label="Description"
        placeholder="What happened, and when?"
        hint={
          'orderId' in about
            ? "The admin can then read this order's chat."
            : 'The seller is not told who reported.'
        }
        multiline
      />
    </Screen>
  );
}
