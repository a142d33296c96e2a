import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect } from 'react';

import type { Calculation } from '../types/calculation';
import type { TabParamList } from '../types/navigation';
import { useServices } from './useServices';

/** Calls `onReopen` once each time that History navigates to the Calculator with a calculation. */
export function useReopenedCalculation(onReopen: (calculation: Calculation) => void): void {
  const { calculations, store } = useServices();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Calculator'>>();
  const calculationId = useRoute<RouteProp<TabParamList, 'Calculator'>>().params?.calculationId;

  useEffect(() => {
    if (calculationId === undefined) return;
    const savedCalculations = store.get(calculations.calculationsAtom);
    const calculation = savedCalculations.find(({ id }) => id === calculationId);
    if (calculation) onReopen(calculation);
    // Lets the same calculation be reopened later.
    navigation.setParams({ calculationId: undefined });
  }, [calculationId, calculations, store, navigation, onReopen]);
}
