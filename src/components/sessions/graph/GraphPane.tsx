import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldComponent, SessionView } from '../../../hooks/useSessionView';
import { useTask } from '../../../hooks/useTask';
import { useTheme } from '../../../hooks/useTheme';
import { loadGraphData } from '../../../services/analysis/graphData';
import type { TaskOptions } from '../../../services/analysis/sessionSnapshot';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LoadingState } from '../../ui/LoadingState';
import { AnomalyToggle } from '../AnomalyToggle';
import { LoadFailure } from '../LoadFailure';
import { OffsetSwitch } from '../OffsetSwitch';
import { ToggleChip } from '../ToggleChip';
import { GraphPlot } from './GraphPlot';
import { COMPONENT_SERIES, FIELD_COMPONENTS, listVisibleSeries } from './graphSeries';
import { ZoomBar } from './ZoomBar';

export function GraphPane({ view }: { view: SessionView }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const { snapshot, timeRange, analysis, visibleComponents } = view;
  const {
    result: data,
    status,
    restart,
  } = useTask(
    useCallback(
      (options: TaskOptions) => loadGraphData(snapshot, timeRange, options),
      [snapshot, timeRange],
    ),
  );
  const seriesList = useMemo(
    () => listVisibleSeries(visibleComponents, analysis.quantity),
    [visibleComponents, analysis.quantity],
  );

  function setComponentVisible(component: FieldComponent, isVisible: boolean): void {
    if (component === 'f') analysis.setIsAnomalyShown(false);
    view.setComponentVisible(component, isVisible);
  }

  if (status === 'failed') return <LoadFailure onRetry={restart} />;
  return (
    <Card style={tw`grow pb-0.5 pt-1.5`}>
      <View style={tw`flex-row flex-wrap justify-between`}>
        <View style={tw`flex-row gap-x-1.5`}>
          {FIELD_COMPONENTS.map((component) => (
            <ToggleChip
              key={component}
              label={t(`graph.toggle.${component}`)}
              accessibilityLabel={t(`graph.series.${component}`)}
              tone={COMPONENT_SERIES[component].tone}
              isOn={seriesList.includes(COMPONENT_SERIES[component])}
              onChange={(isOn) => setComponentVisible(component, isOn)}
            />
          ))}
        </View>
        <AnomalyToggle analysis={analysis} />
      </View>
      <OffsetSwitch analysis={analysis} />
      {!analysis.medianOffset && (
        <AppText variant="small" color="secondary" style={tw`mb-2`}>
          {t('anomaly.noModel')}
        </AppText>
      )}
      {data ? (
        <GraphPlot view={view} data={data} seriesList={seriesList} />
      ) : (
        <LoadingState label={t('loading')} />
      )}
      <ZoomBar view={view} />
    </Card>
  );
}
