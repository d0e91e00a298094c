import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Linking } from 'react-native';

import { clearPhonePhotoCache } from '@/adapters/phone-photo-cache';
import { phoneSecureStorage } from '@/adapters/phone-secure-storage';
import { createServerTransport } from '@/adapters/server-transport';
import type { VideoPlatform } from '@/adapters/video-room';
import PromotionAdSlot from '@/components/ads/promotion-ad-slot';
import { registerApp } from '@/register-app';

import appConfig from '../../app.json';
import { createFakeBilling } from '../../test/fakes/fake-billing';
import { FakePushGateway } from '../fakes/fake-push-gateway';
import { fakeVideo } from '../fakes/fake-video';
import { redirectPhotoUrls } from '../photo-origin';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start this entry point with `npm run dev`.');

function loadPhoneVideo(): VideoPlatform {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing react-native-webrtc throws in Expo Go.
  return (require('@/adapters/phone-video') as typeof import('@/adapters/phone-video')).phoneVideo;
}

registerApp({
  transport: redirectPhotoUrls(createServerTransport(apiUrl, appConfig.expo.version), apiUrl),
  secureStorage: phoneSecureStorage,
  cacheStorage: AsyncStorage,
  clearPhotoCache: clearPhonePhotoCache,
  openSettings: () => Linking.openSettings(),
  video: isRunningInExpoGo() ? fakeVideo : loadPhoneVideo(),
  billing: createFakeBilling(apiUrl),
  pushGateway: new FakePushGateway(),
  AdSlot: PromotionAdSlot,
});
