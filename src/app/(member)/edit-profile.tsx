import type { ReactNode } from 'react';

import EditProfileForm from '@/components/profile/edit-profile-form';
import { useAccount } from '@/hooks/use-account';

export default function EditProfileScreen(): ReactNode {
  const profile = useAccount().data?.profile;
  return profile && <EditProfileForm profile={profile} />;
}
