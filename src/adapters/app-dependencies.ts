import type { AdSlot } from '@/adapters/ad-slot';
import type { Billing } from '@/adapters/billing';
import type { PushGateway } from '@/adapters/push-gateway';
import type { ServerTransport } from '@/adapters/server-transport';
import type { CacheStorage, KeyValueStorage } from '@/adapters/storage';
import type { VideoPlatform } from '@/adapters/video-room';

/** What an entry point hands to `registerApp`. */
export interface AppDependencies {
  transport: ServerTransport;
  secureStorage: KeyValueStorage;
  cacheStorage: CacheStorage;
  /** Erases the photos that were viewed or picked on this phone. */
  clearPhotoCache(): Promise<void>;
  openSettings(): Promise<void>;
  video: VideoPlatform;
  /** Null in a build without a store's billing. */
  billing: Billing | null;
  /** Null in a build without a push vendor. */
  pushGateway: PushGateway | null;
  AdSlot: AdSlot;
}
