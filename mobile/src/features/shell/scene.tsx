export { CrashBoundary as Scene } from './crash-boundary';

export const STACK_PRESENTATION = 'card';
