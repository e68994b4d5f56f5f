import { type ReactElement, useState } from 'react';
import { CodeEntry } from '@/features/sign-in/code-entry';
import { isApiError } from '@/platform/api-error';
import { useMe } from '@/platform/me';
import { goBack } from '@/platform/navigation';
import { forgetAwaitedAddress, linkPaypal, mailPaypalCodes } from '@/queries/paypal-address';
import { toast } from '@/ui/toast';

/** Takes the code mailed to a PayPal address and then, if it replaces another, the one mailed to campus. */
export function PaypalCodes({ title, address }: { title: string; address: string }): ReactElement {
  const { email } = useMe();
  const [firstCode, setFirstCode] = useState<string>();

  async function handleVerify(typed: string): Promise<void> {
    try {
      await linkPaypal(firstCode ? { code: firstCode, campusCode: typed } : { code: typed });
    } catch (error) {
      if (isApiError(error, 'campus_code_required')) return setFirstCode(typed);
      if (!firstCode || !isApiError(error) || !error.fields.code) throw error;
      toast('The first code has expired');
      return setFirstCode(undefined);
    }
    toast('PayPal linked');
    goBack();
    await forgetAwaitedAddress();
  }

  return (
    <CodeEntry
      key={firstCode}
      title={title}
      heading={firstCode && "One more, to be sure it's you"}
      address={firstCode ? email : address}
      back={forgetAwaitedAddress}
      onVerify={handleVerify}
      onResend={() => mailPaypalCodes(address)}
    />
  );
}
