import { exportBundles } from './expo-cli';

await exportBundles('dev/browser', ['--platform', 'web'], '');
