import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { clearPhonePhotoCache } from '@/adapters/phone-photo-cache';
import { phoneSecureStorage } from '@/adapters/phone-secure-storage';
import { phoneVideo } from '@/adapters/phone-video';
import { createServerTransport } from '@/adapters/server-transport';
import PromotionAdSlot from '@/components/ads/promotion-ad-slot';
import { registerApp } from '@/register-app';

import appConfig from './app.json';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled");

registerApp({
  transport: createServerTransport(apiUrl, appConfig.expo.version),
  secureStorage: phoneSecureStorage,
  cacheStorage: AsyncStorage,
  clearPhotoCache: clearPhonePhotoCache,
  openSettings: () => Linking.openSettings(),
  video: phoneVideo,
  billing: null,
  pushGateway: null,
  AdSlot: PromotionAdSlot,
});
