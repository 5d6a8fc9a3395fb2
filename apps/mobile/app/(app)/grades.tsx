export { PastGradesScreen as default } from '@/features/grading/PastGradesScreen';
