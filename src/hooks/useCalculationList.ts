import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import type { Calculation } from '../types/calculation';
import { useServices } from './useServices';

export interface CalculationList {
  status: 'loading' | 'failed' | 'loaded';
  /** Newest first. Empty unless loaded. */
  calculations: Calculation[];
  retry: () => void;
}

export function useCalculationList(): CalculationList {
  const history = useServices().calculations;
  const calculations = useAtomValue(history.calculationsAtom);
  const [status, setStatus] = useState<CalculationList['status']>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    history.loadCalculations().then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [history, status]);

  return {
    status,
    calculations: status === 'loaded' ? calculations : [],
    retry: () => setStatus('loading'),
  };
}
