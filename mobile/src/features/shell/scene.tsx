export { CrashBoundary as Scene } from './crash-boundary';

export const STACK_PRESENTATION = 'card';

/** A screen opened by a link has the tabs beneath it, for the swipe and for Android's Back button. */
export const STACK_SETTINGS = { anchor: '(tabs)' };
