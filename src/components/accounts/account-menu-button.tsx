import { type ReactNode, useState } from 'react';

import AccountRows from '@/components/accounts/account-rows';
import DeleteAccountSheet from '@/components/accounts/delete-account-sheet';
import BottomSheet from '@/components/ui/bottom-sheet';
import PillButton from '@/components/ui/pill-button';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useSignOut } from '@/hooks/use-sign-out';

/** Offers Sign out and Delete account during sign-up, when Settings cannot be reached yet. */
export default function AccountMenuButton(): ReactNode {
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RoundIconButton icon="dots-horizontal" label="Account options" onPress={() => setOpenSheet('menu')} />
      <BottomSheet isVisible={openSheet === 'menu'} label="Account options" onDismiss={closeSheet}>
        <AccountRows onSignOut={signOut} onDelete={() => setOpenSheet('delete')} />
        <PillButton label="Cancel" variant="text" onPress={closeSheet} />
      </BottomSheet>
      <DeleteAccountSheet isVisible={openSheet === 'delete'} onCancel={closeSheet} />
    </>
  );
}
