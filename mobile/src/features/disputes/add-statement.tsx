import { type DisputeCase, newStatementSchema } from '@campus-market/core/disputes';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { addStatement } from '@/queries/disputes';
import { Button } from '@/ui/button';
import { FormInput } from '@/ui/form-input';
import { Sheet } from '@/ui/sheet';
import { useAskBeforeLeaving } from '@/ui/use-ask-before-leaving';
import { EvidenceField, useEvidence } from './evidence';
import { SendFooter } from './send-footer';

export const WHO_READS = 'The other side sees this too, unless it has contact details.';

const textSchema = newStatementSchema.pick({ text: true });

/** Closing the sheet keeps the draft. */
export function AddStatement({ dispute, main }: { dispute: DisputeCase; main: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(textSchema), defaultValues: { text: '' } });
  const typed = useWatch({ control: form.control, name: 'text' });
  const evidence = useEvidence();
  const send = useMutation({
    mutationFn: (text: string) =>
      addStatement(dispute.orderId, { text, photos: evidence.photos.map(({ id }) => id) }),
    onSuccess() {
      form.reset();
      evidence.set([]);
      setOpen(false);
    },
  });
  const handleSend = form.handleSubmit(({ text }) => send.mutate(text));
  useAskBeforeLeaving(typed.trim() !== '', {
    title: 'Discard this statement?',
    message: 'What you wrote has not been sent.',
  });

  return (
    <>
      <Button
        label="Add a statement"
        variant={main ? 'primary' : 'secondary'}
        disabled={!dispute.mayWrite}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Your side"
        onClose={() => setOpen(false)}
        footer={<SendFooter label="Send statement" evidence={evidence} sending={send} onSend={handleSend} />}
      >
        <FormInput
          control={form.control}
          name="text"
          label="Statement"
          placeholder="What happened, and when?"
          hint={WHO_READS}
          multiline
          autoFocus
        />
        <EvidenceField evidence={evidence} />
      </Sheet>
    </>
  );
}
