/** A browser cannot schedule a notification, so it does not ask what there would be. */
export function useScheduledReminders(): void {}
