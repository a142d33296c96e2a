import type { StackScreenProps } from '@react-navigation/stack';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationCard } from '../src/components/calculator/CalculationCard';
import { DeleteCalculationDialog } from '../src/components/calculator/DeleteCalculationDialog';
import { HistoryPlaceholder } from '../src/components/calculator/HistoryPlaceholder';
import { UnreadableCalculationsBanner } from '../src/components/calculator/UnreadableCalculationsBanner';
import { StackHeader } from '../src/components/navigation/StackHeader';
import { DayGroupedList } from '../src/components/ui/DayGroupedList';
import { Screen } from '../src/components/ui/Screen';
import { useCalculationList } from '../src/hooks/useCalculationList';
import type { Calculation } from '../src/types/calculation';
import type { RootStackParamList } from '../src/types/navigation';

export function CalculatorHistoryScreen({
  navigation,
}: StackScreenProps<RootStackParamList, 'CalculatorHistory'>): ReactElement {
  const { t } = useTranslation('calculator');
  const list = useCalculationList();
  const [calculationToDelete, setCalculationToDelete] = useState<Calculation | null>(null);

  const openCalculation = useCallback(
    ({ id }: Calculation) =>
      navigation.popTo('Tabs', { screen: 'Calculator', params: { calculationId: id } }),
    [navigation],
  );

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('history.title')} />}>
      <DayGroupedList
        items={list.calculations}
        getTimeMs={({ createdAt }) => Date.parse(createdAt)}
        renderItem={(calculation) => (
          <CalculationCard
            calculation={calculation}
            onOpen={openCalculation}
            onDelete={setCalculationToDelete}
          />
        )}
        header={<UnreadableCalculationsBanner />}
        emptyState={<HistoryPlaceholder list={list} />}
      />
      {calculationToDelete && (
        <DeleteCalculationDialog
          calculation={calculationToDelete}
          onClose={() => setCalculationToDelete(null)}
        />
      )}
    </Screen>
  );
}
