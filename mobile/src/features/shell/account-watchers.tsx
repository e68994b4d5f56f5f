import type { ReactElement } from 'react';
import { useLiveEvents } from '@/queries/live';
import { useKeepMeFresh } from '@/queries/me';
import { unhurried } from './later';
import { useFollowRememberedLink } from './return-link';

const NotificationWatchers = unhurried('NotificationWatchers');

/** What runs behind every screen while a student is signed in. */
export function AccountWatchers(): ReactElement {
  useKeepMeFresh();
  useLiveEvents();
  useFollowRememberedLink();
  return <NotificationWatchers />;
}
