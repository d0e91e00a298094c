import { runExpo } from './expo-cli';

await runExpo('dev/browser', ['export', '--platform', 'web'], { env: { EXPO_PUBLIC_API_URL: '' } });
