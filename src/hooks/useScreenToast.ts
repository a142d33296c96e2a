import { useFocusEffect } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback, useRef } from 'react';

import { toastAtom, type Toast } from './useToast';

/** Like `useToast`, for a toast that is removed when the screen loses focus. */
export function useScreenToast(): (toast: Toast) => void {
  const setToast = useSetAtom(toastAtom);
  const screenToast = useRef<Toast | null>(null);

  useFocusEffect(
    useCallback(
      () => () => setToast((toast) => (toast === screenToast.current ? null : toast)),
      [setToast],
    ),
  );

  return (toast) => {
    screenToast.current = toast;
    setToast(toast);
  };
}
