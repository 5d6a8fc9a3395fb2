export { GradeScreen as default } from '@/features/grading/GradeScreen';
