import type { Me } from '@campus-market/core/accounts';
import { useSession } from './session';

/** The signed-in student. Always there on a signed-in screen, offline too. */
export function useMe(): Me {
  const session = useSession();
  if (!session) throw new Error('useMe needs a signed-in screen.');
  return session.user;
}
