import { STANDING_KEPT_DAYS } from '@campus-market/core/accounts';
import { formatCents } from '@campus-market/core/money';
import { formatPoints } from '@campus-market/core/points';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isApiError } from '@/platform/api-error';
import { useMe } from '@/platform/me';
import { deleteAccount } from '@/queries/me';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { SettingsRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export function DeleteAccountSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { pointsBalance, creditCents } = useMe();
  const remove = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toast('Your account is deleted'),
  });
  const openOrders = isApiError(remove.error, 'open_orders') ? remove.error.details.openOrders : null;

  const losses = [
    pointsBalance > 0 && `${formatPoints(pointsBalance)} points`,
    creditCents > 0 && `${formatCents(creditCents)} of credit`,
  ].filter(Boolean);

  function handleClose(): void {
    remove.reset();
    onClose();
  }

  function handleOpenOrder(id: string): void {
    handleClose();
    router.push({ pathname: '/order/[id]', params: { id } });
  }

  return (
    <Sheet
      visible={visible}
      title="Delete account"
      onClose={handleClose}
      footer={
        <>
          {!openOrders && (
            <Button
              label="Delete my account"
              variant="danger"
              needsNetwork
              loading={remove.isPending}
              onPress={remove.mutate}
            />
          )}
          <Button label="Keep my account" onPress={handleClose} />
        </>
      }
    >
      {openOrders ? (
        <>
          <Banner
            tone="warning"
            title="Finish your open orders first"
            message="Money or an item is still on its way, so your account has to stay for now."
          />
          {openOrders.map(({ id, title, orderId }) => (
            <SettingsRow
              key={id}
              icon="receipt-outline"
              label={title}
              detail={orderId ? undefined : 'A payment or refund is under way'}
              onPress={orderId ? () => handleOpenOrder(orderId) : undefined}
            />
          ))}
        </>
      ) : (
        <>
          <Text variant="title" level={2}>
            This can&apos;t be undone
          </Text>
          <Text color="secondary">
            Your username and college email are erased at once, your listings are removed, and you are signed
            out everywhere. Past orders stay with the people you traded with, without your name.
          </Text>
          <Text color="secondary">
            Payments can be disputed for {STANDING_KEPT_DAYS} days. Until then, past payouts keep your PayPal
            address and, if you have traded or been reported or blocked, we keep a scrambled form of your
            addresses so that your record follows a new account. Both are then erased.
          </Text>
          {losses.length > 0 && <Banner tone="warning" title={`You will lose ${losses.join(' and ')}`} />}
          <ErrorBanner error={remove.error} onRetry={remove.mutate} />
        </>
      )}
    </Sheet>
  );
}
