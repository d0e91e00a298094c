import type { VideoPlatform } from '@/adapters/video-room';

export const phoneVideo: VideoPlatform = {};
