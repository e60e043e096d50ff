import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'good' | 'bad' | 'info';
  onPress?: () => void;
}

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

/** Says briefly what happened. It replaces the toast before it. */
export function toast(message: string, options: Partial<Omit<Toast, 'message'>> = {}): void {
  useToast.setState({ shown: { message, tone: 'good', ...options } });
}

/** For a failed action that has no form to show its error in. */
export function toastError(error: Error): void {
  toast(error.message, { tone: 'bad' });
}

export function hideToast(): void {
  useToast.setState({ shown: null });
}
