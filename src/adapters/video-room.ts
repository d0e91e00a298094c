export type VideoPlatform = object;
