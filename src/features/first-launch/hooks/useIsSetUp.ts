import { useLibrary, useSettings } from '@/state/hooks';
import { hasCardData } from '@/state/library/selectors';

/** Until this is true, First Launch is the only screen. */
export function useIsSetUp(): boolean {
  const noticeAccepted = useSettings((settings) => settings.noticeAccepted);
  return useLibrary(hasCardData) && noticeAccepted;
}
