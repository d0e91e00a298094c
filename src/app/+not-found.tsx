import { useFocusEffect } from 'expo-router';

import { useGoBack } from '@/hooks/use-go-back';

/** Returns to the screen before the link. A redirect would mount that screen's layout a second time. */
export default function NotFoundScreen(): null {
  useFocusEffect(useGoBack());
  return null;
}
