export const videoClientEvents = {};

export const videoServerEvents = {};
