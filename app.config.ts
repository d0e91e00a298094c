import type { ConfigContext } from 'expo/config';

/** Adds to app.json. Only a development build may use plain HTTP, to reach `npm run dev` on the local network. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const transportSecurity = {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: process.env.APP_VARIANT === 'development',
  };
  return { ...config, ios: { ...config.ios, infoPlist: { NSAppTransportSecurity: transportSecurity } } };
}
