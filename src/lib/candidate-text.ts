import type { Candidate } from '@charmade/contract/candidates';

export function formatNameAndAge({ displayName, age }: Pick<Candidate, 'displayName' | 'age'>): string {
  return `${displayName}, ${age}`;
}

export function formatLocation({ cityName, distanceKm }: Pick<Candidate, 'cityName' | 'distanceKm'>): string {
  return `${cityName} · ${distanceKm === 0 ? 'In your city' : `${distanceKm.toLocaleString('en-US')} km away`}`;
}

export function formatTileCaption(distanceKm: number, sharedInterestCount: number): string {
  if (sharedInterestCount === 0) return distanceKm === 0 ? 'In your city' : `${distanceKm} km`;
  // No-break spaces make a narrow tile wrap before the count.
  return `${distanceKm === 0 ? 'Nearby' : `${distanceKm} km`} · ${sharedInterestCount}\u00A0in\u00A0common`;
}
