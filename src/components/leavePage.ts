import { router } from 'expo-router';

/** A page that a link opened has nothing under it. */
export function leavePage(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
