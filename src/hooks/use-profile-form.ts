import { citySchema } from '@charmade/contract/cities';
import { preferencesSchema } from '@charmade/contract/preferences';
import { type OwnProfile, type ProfileInput, profileInputSchema } from '@charmade/contract/profiles';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { LocalPhoto } from '@/adapters/photo-library';

/** A photo in the form: saved earlier, uploaded, still uploading, or failed. */
export interface DraftPhoto {
  key: string;
  url: string;
  thumbnailUrl: string;
  /** Set once the server has the photo. */
  id?: string;
  localPhoto?: LocalPhoto;
  sentFraction?: number;
  errorMessage?: string;
}

const { cityId: cityIdSchema, photoIds: photoIdsSchema, ...plainFieldSchemas } = profileInputSchema.shape;

// The form holds a whole city and whole photos, to show them. The contract's rules check their ids.
const profileFormSchema = z.object({
  ...plainFieldSchemas,
  city: citySchema
    .nullable()
    .transform((city) => city?.id)
    .pipe(cityIdSchema),
  photos: z
    .custom<DraftPhoto[]>()
    .refine((photos) => photos.every(({ id }) => id), "Retry or remove the photo that didn't upload.")
    .transform((photos) => photos.flatMap(({ id }) => id ?? []))
    .pipe(photoIdsSchema),
});
export type ProfileFormValues = z.input<typeof profileFormSchema>;
type ValidProfileForm = z.output<typeof profileFormSchema>;

const setupFormSchema = profileFormSchema.extend({ genders: preferencesSchema.shape.genders });
export type SetupFormValues = z.input<typeof setupFormSchema>;

export function toProfileInput({ city, photos, ...plainFields }: ValidProfileForm): ProfileInput {
  return { ...plainFields, cityId: city, photoIds: photos };
}

export function useSetupForm(): UseFormReturn<SetupFormValues, unknown, z.output<typeof setupFormSchema>> {
  return useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: { displayName: '', bio: '', city: null, interests: [], photos: [], genders: [] },
  });
}

export function useProfileForm(profile: OwnProfile): UseFormReturn<ProfileFormValues, unknown, ValidProfileForm> {
  const { displayName, bio, gender, city, interests } = profile;
  const photos = profile.photos.map((photo) => ({ ...photo, key: photo.id }));
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, bio, gender, city, interests, photos },
  });
}
