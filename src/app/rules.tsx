import type { ReactNode } from 'react';

import PolicyScreen, { type PolicySection } from '@/components/policies/policy-screen';

const SECTIONS: PolicySection[] = [
  {
    icon: 'account-check-outline',
    title: 'Adults, as themselves',
    text: 'Use your own name, age and photos. Keep children off camera and out of your pictures.',
  },
  {
    icon: 'hand-heart-outline',
    title: 'Be kind',
    text: 'Laugh with people, never at them. No harassment, hate or threats, and no means no.',
  },
  {
    icon: 'tshirt-crew-outline',
    title: 'Keep it first-date friendly',
    text: 'No nudity or sexual content, on camera, in photos or in chat.',
  },
  {
    icon: 'record-circle-outline',
    title: "Don't record",
    text: "No screenshots or recordings of a game, and no sharing of anyone's photos or messages.",
  },
  {
    icon: 'cash-remove',
    title: 'No selling, no scams',
    text: 'Never ask for money, and never send any. If someone asks, report them.',
  },
  {
    icon: 'flag-outline',
    title: 'Speak up',
    text: "You can leave, block or report at any time. We won't tell them who reported.",
  },
];

export default function RulesScreen(): ReactNode {
  return (
    <PolicyScreen
      title="Community rules"
      introduction="Charades is only fun when everyone feels safe. Accounts that break these rules can be suspended or banned."
      sections={SECTIONS}
    />
  );
}
