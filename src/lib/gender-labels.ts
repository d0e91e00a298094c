import type { Gender } from '@charmade/contract/profiles';

export const GENDER_LABELS: Record<Gender, string> = { woman: 'Woman', man: 'Man', nonbinary: 'Nonbinary' };
