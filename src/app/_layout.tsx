export { AppShell as default } from '@/features/shell/components/AppShell';
export { ErrorScreen as ErrorBoundary } from '@/features/shell/screens/ErrorScreen';
