export { EditScreen as default } from '@/features/sell/edit-screen';
