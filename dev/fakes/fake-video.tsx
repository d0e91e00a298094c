import type { VideoPlatform } from '@/adapters/video-room';

export const fakeVideo: VideoPlatform = {};
