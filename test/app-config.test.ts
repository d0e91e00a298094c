import { json } from 'node:stream/consumers';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { spawnExpo } from '../dev/expo-cli';

const expo = spawnExpo('.', ['config', '--type', 'introspect', '--json'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { APP_VARIANT: '' },
});
const config = await json(expo.stdout);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

describe('a release build', () => {
  it('has the name and identifiers of the product', () => {
    expect(config).toMatchObject({
      name: 'Charmade',
      scheme: 'charmade',
      ios: { bundleIdentifier: 'app.charmade' },
      android: { package: 'app.charmade' },
    });
  });

  it.each([config.icon, config.android.adaptiveIcon.foregroundImage])('has a 1024 px icon at %s', async (iconPath) => {
    expect(await sharp(iconPath).metadata()).toMatchObject({ format: 'png', width: 1024, height: 1024 });
  });

  it('explains each iOS permission, and asks for no other', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription:
        'Charmade uses your camera so you can act out clues. It stays off until you turn it on.',
      NSMicrophoneUsageDescription:
        'Charmade uses your microphone so you can talk during a game. It stays off until you turn it on.',
      NSPhotoLibraryUsageDescription: 'Charmade uses the photos you choose for your profile and chats.',
      // A build phase of expo-dev-launcher removes this key from every configuration except Debug.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('asks only for the Android permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissions.toSorted()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('allows no cleartext traffic on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
  });

  it('allows no cleartext traffic on Android', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });
});
