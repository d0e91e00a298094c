import { MAX_PHOTO_COUNT, type OwnProfile } from '@charmade/contract/profiles';
import { type ReactNode, useState } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';

import BioField from '@/components/profile/bio-field';
import CardPreview from '@/components/profile/card-preview';
import CityField from '@/components/profile/city-field';
import FormHeading from '@/components/profile/form-heading';
import GenderField from '@/components/profile/gender-field';
import InterestsField from '@/components/profile/interests-field';
import NameField from '@/components/profile/name-field';
import PhotosField from '@/components/profile/photos-field';
import AppText from '@/components/ui/app-text';
import BottomSheet from '@/components/ui/bottom-sheet';
import FormExitGuard from '@/components/ui/form-exit-guard';
import FormScreen from '@/components/ui/form-screen';
import PillButton from '@/components/ui/pill-button';
import RoundIconButton from '@/components/ui/round-icon-button';
import ScreenHeader from '@/components/ui/screen-header';
import SubmitButton from '@/components/ui/submit-button';
import { isUploading } from '@/hooks/use-draft-photos';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useSaveProfile } from '@/hooks/use-own-profile';
import { toProfileInput, useProfileForm } from '@/hooks/use-profile-form';

export default function EditProfileForm({ profile }: { profile: OwnProfile }): ReactNode {
  const form = useProfileForm(profile);
  const { isDirty, errors } = useFormState({ control: form.control });
  const photos = useWatch({ control: form.control, name: 'photos' });
  const { mutate: saveProfile, error, isPending, isSuccess } = useSaveProfile();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const isWaitingForUpload = photos.some(isUploading);
  const openPreview = (): void => setIsPreviewOpen(true);

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <ScreenHeader title="Edit profile" hasBackButton>
            {hasLargeText ? (
              <RoundIconButton label="Preview" icon="eye-outline" onPress={openPreview} />
            ) : (
              <PillButton label="Preview" variant="text" onPress={openPreview} />
            )}
          </ScreenHeader>
        }
        footer={
          <>
            {/* A text field with an error takes the focus, but the photos may be scrolled out of view. */}
            {errors.photos && (
              <AppText variant="bodyMedium" color="error" isCentered>
                Check your photos first.
              </AppText>
            )}
            <SubmitButton
              label={isWaitingForUpload ? 'Uploading…' : 'Save'}
              error={error}
              isLoading={isPending || isWaitingForUpload}
              onPress={form.handleSubmit((values) => saveProfile(toProfileInput(values)))}
            />
          </>
        }
      >
        <FormHeading title="Photos" detail={`${photos.length} of ${MAX_PHOTO_COUNT}`} />
        <PhotosField />
        <FormHeading title="About you" />
        <NameField />
        <BioField />
        <GenderField />
        <FormHeading title="City" />
        <CityField />
        <InterestsField />
      </FormScreen>
      <BottomSheet isVisible={isPreviewOpen} label="Preview of your card" onDismiss={() => setIsPreviewOpen(false)}>
        <CardPreview />
        <PillButton label="Done" variant="text" onPress={() => setIsPreviewOpen(false)} />
      </BottomSheet>
      <FormExitGuard isDirty={isDirty} isSaved={isSuccess} />
    </FormProvider>
  );
}
