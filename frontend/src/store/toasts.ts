import { create } from 'zustand';
import { getErrorMessage } from '../i18n/errorMessages';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
