import type { ReactNode } from 'react';

import PolicyScreen, { type PolicySection } from '@/components/policies/policy-screen';

const SECTIONS: PolicySection[] = [
  {
    icon: 'eye-outline',
    title: 'What others see',
    text: 'Your name, age, gender, city, photos, bio and interests. Never your email address or your birthday.',
  },
  {
    icon: 'map-marker-off-outline',
    title: 'No GPS',
    text: 'Distances run between city centres. We remove the location details from every photo.',
  },
  {
    icon: 'video-off-outline',
    title: 'We never record video',
    text: 'Your camera and microphone start off in every game, and only you can turn them on.',
  },
  {
    icon: 'message-lock-outline',
    title: 'Your chats',
    text: 'Messages are stored on our server, without end-to-end encryption. Moderators see the ones attached to a report.',
  },
  {
    icon: 'trash-can-outline',
    title: 'When you delete your account',
    text: 'We erase your address, birthday, profile, photos and likes. Messages you sent stay under “Deleted member”.',
  },
  {
    icon: 'shield-check-outline',
    title: 'What we keep for safety',
    text: "Reports and their evidence outlast a deletion. If an account is locked, suspended, banned or under report, we keep a scrambled form of its address, so it can't start over. For any other deleted account we keep that for 90 days, in case of a late report.",
  },
];

export default function PrivacySummaryScreen(): ReactNode {
  return (
    <PolicyScreen
      title="Privacy"
      introduction="Your data stays on our own server. We don't sell it, and the app has no trackers."
      sections={SECTIONS}
    />
  );
}
