import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import type { SessionView } from '../../../hooks/useSessionView';
import { useTheme } from '../../../hooks/useTheme';
import {
  containsTime,
  getDurationMs,
  getFullTimeRange,
  getMinDurationMs,
  getTimeAtFraction,
} from '../../../services/analysis/timeRange';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';

const ZOOM_FACTOR = 3;

/** The time of the selected reading, and the buttons that zoom around it and move the range. */
export function ZoomBar({ view }: { view: SessionView }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const { formatTimeWithSeconds } = useFormatter();
  const { snapshot, timeRange, isZoomed, showTimeRange } = view;
  const selectedTimeMs = useAtomValue(view.selectedReadingAtom).timeMs;

  const fullRange = getFullTimeRange(snapshot);
  const durationMs = getDurationMs(timeRange);
  const centerMs = containsTime(timeRange, selectedTimeMs)
    ? selectedTimeMs
    : getTimeAtFraction(timeRange, 0.5);

  return (
    <View style={tw`flex-row flex-wrap items-center`}>
      <AppText variant="mono" color="secondary">
        {formatTimeWithSeconds(selectedTimeMs)}
      </AppText>
      <View style={tw`-mr-2.5 grow flex-row justify-end`}>
        {isZoomed && (
          <>
            <IconButton
              icon="chevron-back"
              color="primary"
              label={t('graph.earlier')}
              isDisabled={timeRange.startMs <= fullRange.startMs}
              onPress={() => showTimeRange(timeRange.startMs, durationMs)}
            />
            <IconButton
              icon="chevron-forward"
              color="primary"
              label={t('graph.later')}
              isDisabled={timeRange.endMs >= fullRange.endMs}
              onPress={() => showTimeRange(timeRange.endMs, durationMs)}
            />
            <IconButton
              icon="scan-outline"
              color="primary"
              label={t('graph.showAll')}
              onPress={() => showTimeRange(centerMs, Infinity)}
            />
          </>
        )}
        <IconButton
          icon="remove-circle-outline"
          color="primary"
          label={t('graph.zoomOut')}
          isDisabled={!isZoomed}
          onPress={() => showTimeRange(centerMs, durationMs * ZOOM_FACTOR)}
        />
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('graph.zoomIn')}
          isDisabled={durationMs <= getMinDurationMs(snapshot)}
          onPress={() => showTimeRange(centerMs, durationMs / ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}
