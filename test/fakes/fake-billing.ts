import type { Billing } from '@/adapters/billing';

export function createFakeBilling(_apiUrl: string): Billing {
  return {};
}
