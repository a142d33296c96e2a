import { atom, useSetAtom } from 'jotai';

export interface Toast {
  tone: 'success' | 'warning' | 'danger';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastAtom = atom<Toast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
