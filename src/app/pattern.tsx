export { PatternScreen as default } from '@/features/tracker/screens/PatternScreen';
