export { FirstLaunchScreen as default } from '@/features/first-launch/screens/FirstLaunchScreen';
