import type { Account } from '@charmade/contract/accounts';
import { renderRouter } from 'expo-router/testing-library';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { TOKENS_KEY } from '@/adapters/token-store';
import AppProviders from '@/components/app-providers';
import { type AppServices, createAppServices } from '@/stores/app-services';
import { useSessionStore } from '@/stores/session';
import { hideToast } from '@/stores/toasts';

import { fakeVideo } from '../../dev/fakes/fake-video';
import BlankAdSlot from '../fakes/blank-ad-slot';
import { FakeTransport } from '../fakes/fake-transport';
import { MemoryStorage } from '../fakes/memory-storage';

export const MEMBER_ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000001',
  status: 'active',
  dateOfBirth: '1996-03-14',
  profile: {
    displayName: 'Sam',
    bio: 'Undefeated at miming kitchen appliances.',
    gender: 'man',
    city: { id: 2644688, name: 'Leeds', region: 'England', country: 'United Kingdom' },
    interests: ['Climbing'],
    photos: [
      {
        id: '00000000-0000-4000-8000-000000000002',
        url: 'https://charmade.test/full.jpg',
        thumbnailUrl: 'https://charmade.test/thumbnail.jpg',
      },
    ],
    isPaused: false,
    isOpenToHellos: false,
  },
  preferences: { genders: ['woman'], ageMin: 18, ageMax: 99, maxKm: 100 },
  goldUntil: null,
  activeGameId: null,
  activeHelloId: null,
} satisfies Account;

interface RenderOptions extends Partial<AppDependencies> {
  transport?: FakeTransport;
  /** The reply to `GET /me`. Null starts the app signed out. */
  account?: Account | null;
}

/** Renders the whole app at `url`, with fakes handed in as an entry point would. */
export function renderApp(url: string, options: RenderOptions = {}): AppServices {
  const { account = MEMBER_ACCOUNT, transport = new FakeTransport(), ...dependencies } = options;
  const secureStorage = new MemoryStorage();
  if (account) {
    transport.setReply('GET /me', account);
    secureStorage.values.set(TOKENS_KEY, JSON.stringify({ accessToken: 'access', refreshToken: 'refresh' }));
  }
  useSessionStore.setState(useSessionStore.getInitialState());
  hideToast();

  const services = createAppServices({
    transport,
    secureStorage,
    cacheStorage: new MemoryStorage(),
    clearPhotoCache: async () => {},
    openSettings: async () => {},
    video: fakeVideo,
    billing: null,
    pushGateway: null,
    AdSlot: BlankAdSlot,
    ...dependencies,
  });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  void services.restoreSession();
  return services;
}
