import { useTranslation } from 'react-i18next';

import { useFieldFormat } from '../../../hooks/useFieldFormat';
import { useFormatter } from '../../../hooks/useFormatter';
import type { GraphData } from '../../../services/analysis/graphData';
import { listValues, type GraphSeries } from './graphSeries';

/** What the graph shows, in words, for screen readers. */
export function useGraphSummary(
  { timeRange, segments }: GraphData,
  seriesList: GraphSeries[],
): string {
  const { t } = useTranslation('session');
  const { formatTimeWithSeconds } = useFormatter();
  const formatField = useFieldFormat();

  const rangeSummary = t('graph.summary', {
    start: formatTimeWithSeconds(timeRange.startMs),
    end: formatTimeWithSeconds(timeRange.endMs),
  });
  const seriesSummaries = seriesList.flatMap(({ name, getValue }) => {
    const values = listValues(segments.flat(), getValue);
    if (values.length === 0) return [];
    return t('graph.seriesSummary', {
      name: t(`graph.series.${name}`),
      min: formatField(Math.min(...values), name),
      max: formatField(Math.max(...values), name),
    });
  });
  const gapSummary =
    segments.length > 1 ? [t('graph.gapSummary', { count: segments.length - 1 })] : [];
  return [rangeSummary, ...seriesSummaries, ...gapSummary].join(' ');
}
