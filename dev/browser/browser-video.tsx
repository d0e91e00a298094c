import type { VideoPlatform } from '@/adapters/video-room';

export const browserVideo: VideoPlatform = {};
