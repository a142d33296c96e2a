import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionView } from '../../../hooks/useSessionView';
import { findStrongestAnomaly } from '../../../services/analysis/sessionStatistics';
import { Banner } from '../../ui/Banner';
import { LoadFailure } from '../LoadFailure';
import { TaskProgress } from '../TaskProgress';
import { StatisticsCard } from './StatisticsCard';
import { StrongestAnomalyCard, type JumpHandlers } from './StrongestAnomalyCard';
import { WaypointSection } from './WaypointSection';

export function SummaryPane({
  view,
  ...jumpHandlers
}: { view: SessionView } & JumpHandlers): ReactElement {
  const { t } = useTranslation('session');
  const { statisticsTask: task, offsetNt } = view.analysis;
  const statistics = task.status === 'completed' ? task.result : null;

  return (
    <>
      <TaskProgress label={t('summary.progress')} task={task} onCancel={task.cancel} />
      {task.status === 'failed' && <LoadFailure onRetry={task.restart} />}
      {task.status === 'cancelled' && (
        <Banner
          tone="secondary"
          icon="information-circle"
          message={t('summary.cancelled')}
          actions={[{ label: t('summary.calculate'), onPress: task.restart }]}
        />
      )}
      {statistics?.anomalies && (
        <StrongestAnomalyCard
          anomaly={findStrongestAnomaly(statistics.anomalies, offsetNt)}
          offsetNt={offsetNt}
          {...jumpHandlers}
        />
      )}
      {statistics && <StatisticsCard statistics={statistics} />}
      <WaypointSection waypoints={view.waypoints} />
    </>
  );
}
