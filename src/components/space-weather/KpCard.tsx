import { isSameDay } from 'date-fns/isSameDay';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSpaceWeather } from '../../hooks/useSpaceWeather';
import { useTheme } from '../../hooks/useTheme';
import { classifyKp, isKpOutdated } from '../../services/space-weather/kp';
import type { SpaceWeather } from '../../services/space-weather/spaceWeatherService';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { KP_TONES, KpScale } from './KpScale';

export function KpCard(): ReactElement {
  const { t } = useTranslation('compass');
  const { tw } = useTheme();
  const { spaceWeather, hasLastRequestFailed, isRefreshing } = useSpaceWeather();
  const timeMs = useCurrentTime(millisecondsInMinute);
  const isStale =
    spaceWeather !== null && (hasLastRequestFailed || isKpOutdated(spaceWeather.issuedAt, timeMs));

  return (
    <Card style={tw`gap-3 py-3`}>
      {spaceWeather ? (
        <KpSummary spaceWeather={spaceWeather} isStale={isStale} timeMs={timeMs} />
      ) : (
        <ListRow
          icon="sunny"
          tone="secondary"
          title={t('kp.title')}
          description={t(hasLastRequestFailed ? 'kp.neverFetched' : 'kp.loading')}
        />
      )}
      <KpScale kp={spaceWeather?.kp ?? null} />
      {(isStale || hasLastRequestFailed) && (
        <RetryRow
          message={t(hasLastRequestFailed ? 'kp.requestFailed' : 'kp.outdated')}
          isStale={isStale}
          isRefreshing={isRefreshing}
        />
      )}
    </Card>
  );
}

interface KpSummaryProps {
  spaceWeather: SpaceWeather;
  isStale: boolean;
  timeMs: number;
}

function KpSummary({ spaceWeather, isStale, timeMs }: KpSummaryProps): ReactElement {
  const { t } = useTranslation('compass');
  const { formatDayAndMonth, formatNumber, formatTime } = useFormatter();
  const level = classifyKp(spaceWeather.kp);
  const tone = isStale ? 'secondary' : KP_TONES[level];
  const issueTimeMs = Date.parse(spaceWeather.issuedAt);
  const description = t(isSameDay(issueTimeMs, timeMs) ? 'kp.issuedToday' : 'kp.issuedOnDate', {
    date: formatDayAndMonth(issueTimeMs),
    time: formatTime(issueTimeMs),
  });
  const label = t('kp.value', { kp: formatNumber(spaceWeather.kp), level: t(`kp.${level}`) });

  return (
    <ListRow
      icon="sunny"
      tone={tone}
      title={t('kp.title')}
      description={description}
      accessory={<Badge label={label} tone={tone} />}
    />
  );
}

interface RetryRowProps {
  message: string;
  isStale: boolean;
  isRefreshing: boolean;
}

function RetryRow({ message, isStale, isRefreshing }: RetryRowProps): ReactElement {
  const { t } = useTranslation(['compass', 'common']);
  const { tw } = useTheme();
  const { spaceWeather } = useServices();
  return (
    <View style={tw`-mb-1 -mt-1 flex-row flex-wrap items-center gap-x-2`}>
      {isStale && <Badge label={t('kp.stale')} tone="warning" icon="time-outline" />}
      <AppText variant="caption" color="secondary" style={tw`min-w-[40%] flex-1`}>
        {message}
      </AppText>
      <Button
        label={t('common:actions.retry')}
        variant="plain"
        isBusy={isRefreshing}
        onPress={() => void spaceWeather.refreshKp()}
      />
    </View>
  );
}
