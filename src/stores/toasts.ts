import { create } from 'zustand';

import { getErrorMessage } from '@/lib/request-error';

export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Shows a short message over the current screen. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
