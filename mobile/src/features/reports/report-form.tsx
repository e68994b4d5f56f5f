import type { Order } from '@campus-market/core/orders';
import { DISPUTE_WINDOW_DAYS } from '@campus-market/core/orders-table';
import {
  type FiledReport,
  opensDispute,
  reportFieldsSchema,
  type ReportReason,
} from '@campus-market/core/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { SendFooter } from '@/features/disputes/send-footer';
import { fileReport } from '@/queries/reports';
import { Banner } from '@/ui/banner';
import { FormInput } from '@/ui/form-input';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { useAskBeforeLeaving } from '@/ui/use-ask-before-leaving';
import { useLeaveOnceSaved } from '@/ui/use-leave-once-saved';
import { WHO_READS } from '../disputes/add-statement';
import { EvidenceField, useEvidence } from '../disputes/evidence';
import { ReasonList } from './reason-list';

interface ReportFormProps {
  title: string;
  about: { orderId: string } | { listingId: string };
  reasons: readonly ReportReason[];
  order?: Order;
  /** Chosen at the start, if it is one of `reasons`. */
  suggested?: string;
}

function mayBeHeld({ status, handedOffAt }: Order): boolean {
  if (status === 'cancelled') return false;
  return (
    status === 'disputed' || !handedOffAt || differenceInDays(new Date(), handedOffAt) < DISPUTE_WINDOW_DAYS
  );
}

function thank({ disputeOpened }: FiledReport): void {
  toast(disputeOpened ? 'Dispute opened. An admin will review it' : 'Thanks. An admin will take a look');
}

export function ReportForm({ title, about, reasons, order, suggested }: ReportFormProps): ReactElement {
  const form = useForm<z.output<typeof reportFieldsSchema>>({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: { reason: reasons.find((reason) => reason === suggested), text: '' },
  });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const text = useWatch({ control: form.control, name: 'text' });
  const evidence = useEvidence();
  const disputes =
    opensDispute(reason.value) || (reason.value === 'scam' && order !== undefined && mayBeHeld(order));
  const photos = disputes ? evidence.photos.map(({ id }) => id) : undefined;
  const send = useMutation({ mutationFn: fileReport, onSuccess: thank });
  const handleSend = form.handleSubmit((fields) => send.mutate({ ...about, ...fields, photos }));

  useAskBeforeLeaving(!send.isSuccess && text.trim() !== '', {
    title: 'Discard this report?',
    message: 'What you wrote has not been sent.',
  });
  useLeaveOnceSaved(send.isSuccess);

  return (
    <Screen
      title={title}
      back
      footer={<SendFooter label="Send report" evidence={evidence} sending={send} onSend={handleSend} />}
    >
      <ReasonList
        reasons={reasons}
        value={reason.value}
        onChange={reason.onChange}
        error={fieldState.error?.message}
      />
      {disputes && (
        <Banner
          tone="warning"
          title={order?.status === 'disputed' ? 'This joins the open dispute' : 'This opens a dispute'}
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
            ? disputes
              ? `${WHO_READS} The admin also reads your chat.`
              : "The admin can then read this order's chat."
            : 'The seller is not told who reported.'
        }
        multiline
      />
      {disputes && <EvidenceField evidence={evidence} />}
    </Screen>
  );
}
