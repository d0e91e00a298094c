import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium preloads the address bar's pop-ups in a renderer of their own, which costs 0.8 s of CPU for each context.
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
// Our `--disable-features` replaces Playwright's, so it repeats that list. The last four would contact Google.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
  'AimEnabled',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 375, height: 812 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const foundPaths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH || foundPaths.find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Launches the installed Chromium with a generated camera and microphone, and no traffic of its own. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${[...ADDRESS_BAR_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join(',')}`,
    ],
  };
}
