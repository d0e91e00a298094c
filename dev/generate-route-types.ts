import { runExpo } from './expo-cli';

// Writes .expo/types/router.d.ts, against which tsc checks every link.
await runExpo('.', ['customize', 'tsconfig.json']);
