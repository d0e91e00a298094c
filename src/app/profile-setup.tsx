import type { ReactNode } from 'react';

import ProfileSetupForm from '@/components/profile/profile-setup-form';

export default function ProfileSetupScreen(): ReactNode {
  return <ProfileSetupForm />;
}
