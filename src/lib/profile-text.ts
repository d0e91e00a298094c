import type { City } from '@charmade/contract/cities';
import type { Preferences } from '@charmade/contract/preferences';
import { type Gender, genderSchema } from '@charmade/contract/profiles';

export const GENDER_LABELS: Record<Gender, string> = { woman: 'Woman', man: 'Man', nonbinary: 'Nonbinary' };

export const PLURAL_GENDER_LABELS: Record<Gender, string> = {
  woman: 'Women',
  man: 'Men',
  nonbinary: 'Nonbinary',
};

export function formatCityArea({ region, country }: City): string {
  return region ? `${region}, ${country}` : country;
}

export function formatPreferences({ genders, ageMin, ageMax, maxKm }: Preferences): string {
  const isEveryone = genders.length === genderSchema.options.length;
  const people = isEveryone ? 'Everyone' : genders.map((gender) => PLURAL_GENDER_LABELS[gender]).join(', ');
  return `${people} · ${ageMin}–${ageMax} · ${maxKm}\u00A0km`;
}
