import { useEffect } from 'react';
import { goBack } from '@/platform/navigation';

/** Goes back after the render in which `useAskBeforeLeaving` has nothing left to ask about. */
export function useLeaveOnceSaved(saved: boolean): void {
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);
}
