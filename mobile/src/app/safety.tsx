export { SafetyScreen as default } from '@/features/profile/safety-screen';
