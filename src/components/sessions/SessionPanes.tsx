import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionView } from '../../hooks/useSessionView';
import type { SessionSnapshot } from '../../services/analysis/sessionSnapshot';
import type { Coordinates } from '../../types/location';
import type { Reading } from '../../types/session';
import { SegmentedControl } from '../ui/SegmentedControl';
import { GraphPane } from './graph/GraphPane';
import { MapPane } from './map/MapPane';
import { SummaryPane } from './summary/SummaryPane';

const PANES = ['graph', 'map', 'summary'] as const;
type Pane = (typeof PANES)[number];

/** How much of the graph a jump to a reading shows, in recording intervals. */
const JUMP_INTERVAL_COUNT = 180;

/** Memoized, because the session's record changes with every reading and every upload step. */
export const SessionPanes = memo(function SessionPanes({
  snapshot,
}: {
  snapshot: SessionSnapshot;
}): ReactElement {
  const { t } = useTranslation('session');
  const view = useSessionView(snapshot);
  const [pane, setPane] = useState<Pane>('graph');
  const [mapFocus, setMapFocus] = useState<Coordinates | null>(null);

  function selectPane(nextPane: Pane): void {
    if (nextPane === 'summary') view.analysis.requestStatistics();
    setMapFocus(null);
    setPane(nextPane);
  }

  function selectAnomaly(reading: Reading): void {
    view.selectReading(reading);
    view.analysis.setIsAnomalyShown(true);
  }

  function showOnGraph(reading: Reading): void {
    selectAnomaly(reading);
    view.showTimeRange(reading.timeMs, JUMP_INTERVAL_COUNT * snapshot.intervalSec * 1000);
    setPane('graph');
  }

  function showOnMap(reading: Reading & Coordinates): void {
    selectAnomaly(reading);
    setMapFocus(reading);
    setPane('map');
  }

  return (
    <>
      <SegmentedControl
        label={t('panes.label')}
        options={PANES.map((value) => ({ value, label: t(`panes.${value}`) }))}
        value={pane}
        onChange={selectPane}
      />
      {pane === 'graph' && <GraphPane view={view} />}
      {pane === 'map' && <MapPane view={view} focus={mapFocus} />}
      {pane === 'summary' && (
        <SummaryPane view={view} onShowOnGraph={showOnGraph} onShowOnMap={showOnMap} />
      )}
    </>
  );
});
