import type { ReactNode } from 'react';

import PreferencesForm from '@/components/preferences/preferences-form';
import { useAccount } from '@/hooks/use-account';

export default function PreferencesScreen(): ReactNode {
  const preferences = useAccount().data?.preferences;
  return preferences && <PreferencesForm preferences={preferences} />;
}
