import '@expo/metro-runtime';

import { createServerTransport } from '@/adapters/server-transport';
import PromotionAdSlot from '@/components/ads/promotion-ad-slot';
import { registerApp } from '@/register-app';
import { showToast } from '@/stores/toasts';

import { browserVideo } from './browser-video';
import { createTabStorage } from './tab-storage';
import appConfig from '../../app.json';
import { createFakeBilling } from '../../test/fakes/fake-billing';
import { FakePushGateway } from '../fakes/fake-push-gateway';

// `npm run dev` sets the variable. In the browser tests, the server itself serves the export.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;

registerApp({
  transport: createServerTransport(apiUrl, appConfig.expo.version),
  secureStorage: createTabStorage('secure.'),
  cacheStorage: createTabStorage('cache.'),
  // A page cannot clear the browser's HTTP cache.
  clearPhotoCache: async () => {},
  openSettings: async () => showToast("Allow the camera and microphone in your browser's site settings."),
  video: browserVideo,
  billing: createFakeBilling(apiUrl),
  pushGateway: new FakePushGateway(),
  AdSlot: PromotionAdSlot,
});
