import type { OfferRange } from '@campus-market/core/offer-rules';
import type { OrderRole } from '@campus-market/core/orders-table';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { shortPrice } from '@/parts/listing-wording';
import { haptics } from '@/platform/haptics';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { ErrorBanner } from '@/ui/error-banner';
import { Input } from '@/ui/input';
import { amountInputMode } from '@/ui/keyboards';
import { Sheet } from '@/ui/sheet';
import { readAmount } from './typed-amount';
import { usePayoutWords } from './use-payout-words';
import { NOT_HELD } from './wording';

interface AmountSheetProps {
  title: string;
  /** Before the amount on the button. */
  verb: string;
  side: OrderRole;
  range: OfferRange;
  suggestions: number[];
  onSend: (cents: number) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Opens on the middle suggestion, so that one more tap sends it. */
export function AmountSheet({
  title,
  verb,
  side,
  range,
  suggestions,
  onSend,
  onClose,
  children,
}: AmountSheetProps): ReactElement {
  const middle = suggestions[Math.floor(suggestions.length / 2)];
  const [text, setText] = useState(middle ? shortPrice(middle) : '');
  const [tried, setTried] = useState(false);
  const payoutWords = usePayoutWords();
  const send = useMutation({
    mutationFn: (cents: number) => onSend(cents),
    onSuccess: () => {
      haptics.success();
      onClose();
    },
  });
  const amount = readAmount(text, range);
  const sellerHint = amount.ok ? payoutWords(amount.cents) : undefined;

  function submit(): void {
    setTried(true);
    if (amount.ok && !send.isPending) send.mutate(amount.cents);
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={amount.ok ? `${verb} ${shortPrice(amount.cents)}` : 'Send'}
          needsNetwork
          loading={send.isPending}
          onPress={submit}
        />
      }
    >
      {children}
      <ChipRow>
        {suggestions.map((cents) => (
          <Chip
            key={cents}
            label={shortPrice(cents)}
            selected={amount.ok && amount.cents === cents}
            onPress={() => setText(shortPrice(cents))}
          />
        ))}
      </ChipRow>
      <Input
        label="Amount"
        inputMode={amountInputMode()}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        hint={side === 'buyer' ? NOT_HELD : sellerHint}
        error={tried && !amount.ok ? amount.message : undefined}
      />
      <ErrorBanner error={send.error} />
    </Sheet>
  );
}
