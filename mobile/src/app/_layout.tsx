export { RootLayout as default } from '@/features/shell/root-layout';
export { STACK_SETTINGS as unstable_settings } from '@/features/shell/scene';
