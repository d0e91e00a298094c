import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import ProfileCard from '@/components/discovery/profile-card';
import { useOwnAge } from '@/hooks/use-own-profile';
import type { ProfileFormValues } from '@/hooks/use-profile-form';

const CARD_HEIGHT_FRACTION = 0.65;

/** The member's own card as Swipe would show it, with the unsaved edits of the surrounding form. */
export default function CardPreview(): ReactNode {
  const age = useOwnAge();
  const height = useWindowDimensions().height * CARD_HEIGHT_FRACTION;
  const { control } = useFormContext<ProfileFormValues>();
  const [displayName, bio, city, interests, photos] = useWatch({
    control,
    name: ['displayName', 'bio', 'city', 'interests', 'photos'],
  });
  return (
    <View style={{ height }}>
      <ProfileCard
        profile={{
          displayName: displayName.trim(),
          age,
          bio: bio.trim(),
          cityName: city?.name ?? '',
          distanceKm: 0,
          interests,
          photos: photos.map(({ key, url, thumbnailUrl }) => ({ id: key, url, thumbnailUrl })),
        }}
      />
    </View>
  );
}
