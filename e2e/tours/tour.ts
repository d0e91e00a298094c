import { MAX_BIO_LENGTH } from '@charmade/contract/profiles';
import type { Locator } from '@playwright/test';

import type { TestServer } from '../../test/server';
import type { TestUserOptions } from '../../test/users';
import type { OpenApp } from '../fixtures';

/** What a tour needs to open a series of screens, and to hand each one to its caller. */
export interface TourContext {
  server: TestServer;
  openApp: OpenApp;
  /** Called once for each screen. `marker` is an element that appears when the screen is ready. */
  inspectScreen(screenName: string, marker: Locator): Promise<void>;
}

/** A profile whose name and bio are as long as they can be. */
export const LONGEST_PROFILE = {
  displayName: 'Wilhelmina-Alexandra Woolcombe',
  bio: 'Undefeated at miming kitchen appliances. '.repeat(20).slice(0, MAX_BIO_LENGTH),
  interests: ['Board games', 'Photography', 'Street food', 'Live music', 'Film'],
  photoCount: 3,
  isOpenToHellos: true,
} satisfies TestUserOptions;
