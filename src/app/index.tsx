export { TrackerScreen as default } from '@/features/tracker/screens/TrackerScreen';
