import { accountStorage } from '@/platform/account-storage';
import { blankValues, type FormValues } from './form-values';

const NAME = 'sell-draft';

/** What was last typed on the Sell tab. A draft that cannot be read gives way to a blank form. */
export async function loadDraft(): Promise<FormValues> {
  try {
    return { ...blankValues(), ...(JSON.parse((await accountStorage.getItem(NAME)) ?? '{}') as object) };
  } catch {
    return blankValues();
  }
}

export function saveDraft(values: FormValues): Promise<void> {
  return accountStorage.setItem(NAME, JSON.stringify(values));
}
