export { EnvironmentScreen as default } from '@/features/environments/screens/EnvironmentScreen';
