export { StudentScreen as default } from '@/features/students/student-screen';
