import { usePathname } from 'expo-router';

/** True while Pre-call, a game or a Hello is showing. No sheet, banner, match screen or ad may appear then. */
export function useIsLiveScreenOpen(): boolean {
  return /^\/(games|hellos)\//.test(usePathname());
}
