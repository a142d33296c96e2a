import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import { useFieldFormat } from '../../../hooks/useFieldFormat';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SessionView } from '../../../hooks/useSessionView';
import { useTheme } from '../../../hooks/useTheme';
import type { Reading } from '../../../types/session';
import type { GraphSeries } from './graphSeries';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GraphSliderProps {
  view: SessionView;
  summary: string;
  /** The drawn readings, in sequence order. */
  readings: Reading[];
  seriesList: GraphSeries[];
  children: ReactNode;
}

/** Presents the graph to a screen reader as a slider that steps through the drawn readings. */
export function GraphSlider({
  view,
  summary,
  readings,
  seriesList,
  children,
}: GraphSliderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const { formatTimeWithSeconds } = useFormatter();
  const formatField = useFieldFormat();
  const selectedReading = useAtomValue(view.selectedReadingAtom);

  const values = seriesList.map(({ name, getValue }) =>
    t('graph.seriesValue', {
      name: t(`graph.series.${name}`),
      value: formatField(getValue(selectedReading), name),
    }),
  );

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const nextReading =
      nativeEvent.actionName === 'increment'
        ? readings.find(({ sequence }) => sequence > selectedReading.sequence)
        : readings.filter(({ sequence }) => sequence < selectedReading.sequence).at(-1);
    if (nextReading) view.selectReading(nextReading);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={[formatTimeWithSeconds(selectedReading.timeMs), ...values].join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={stepSelection}
      style={tw`grow`}
    >
      <View aria-hidden pointerEvents="none" style={tw`grow`}>
        {children}
      </View>
    </View>
  );
}
