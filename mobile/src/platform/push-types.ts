export interface PushMessage {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Android lets each be silenced by itself. */
  topic?: 'orders' | 'messages' | 'alerts' | 'reminders';
}

/** All that the app needs of a push vendor. */
export interface PushService {
  /** This device's token, or null while notifications are not allowed. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the handler. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
}

/** The device's own notification tray. */
export interface NotificationCenter {
  /** `default` means that the student can still be asked. */
  permission: () => Promise<'granted' | 'denied' | 'default'>;
  ask: () => Promise<void>;
  show: (message: PushMessage) => Promise<void>;
  /** Replaces all that was scheduled before. These show even while the app is closed. */
  schedule: (messages: (PushMessage & { at: Date })[]) => Promise<void>;
  onTap: (open: (path: string) => void) => () => void;
}
