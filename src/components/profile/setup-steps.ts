import type { ComponentType } from 'react';

import PreferredGendersField from '@/components/preferences/preferred-genders-field';
import BioField from '@/components/profile/bio-field';
import CityField from '@/components/profile/city-field';
import GenderField from '@/components/profile/gender-field';
import InterestsField from '@/components/profile/interests-field';
import NameField from '@/components/profile/name-field';
import PhotosField from '@/components/profile/photos-field';
import type { SetupFormValues } from '@/hooks/use-profile-form';

interface SetupStep {
  title: string;
  message: string;
  fields: { name: keyof SetupFormValues; Field: ComponentType }[];
}

export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    title: "Who's playing?",
    message: 'Just the basics. You can change them later.',
    fields: [
      { name: 'displayName', Field: NameField },
      { name: 'gender', Field: GenderField },
      { name: 'genders', Field: PreferredGendersField },
    ],
  },
  { title: "Where's home?", message: "We'll show you people nearby.", fields: [{ name: 'city', Field: CityField }] },
  {
    title: 'Strike a pose',
    message: 'Add one to six photos. Start with one that shows your face.',
    fields: [{ name: 'photos', Field: PhotosField }],
  },
  {
    title: 'Give us a clue',
    message: 'Optional, but it helps break the ice.',
    fields: [
      { name: 'bio', Field: BioField },
      { name: 'interests', Field: InterestsField },
    ],
  },
];
