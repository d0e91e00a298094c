/** The limit of a JSON body and of a socket event. */
export const MAX_PAYLOAD_BYTES = 64 * 1024;

/** The request header in which the app states its version. */
export const APP_VERSION_HEADER = 'x-app-version';
