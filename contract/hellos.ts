export const helloClientEvents = {};

export const helloServerEvents = {};
