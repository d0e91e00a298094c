export const rushServerEvents = {};
