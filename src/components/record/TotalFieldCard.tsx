import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { latestReadingAtom, TRACE_DURATION_MS } from '../../hooks/useLiveReadings';
import { useTheme } from '../../hooks/useTheme';
import { roundTo } from '../../utils/numbers';
import { QualityBadge } from '../field/QualityBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { SeriesLabel } from '../ui/SeriesLabel';
import { FieldTrace } from './FieldTrace';
import { LiveValue } from './LiveValue';

// Rounded as displayed, so that a component re-renders only when its text changes.
const qualityAtom = atom((get) => get(latestReadingAtom)?.quality ?? null);
const diffPctAtom = atom((get) => roundIfPresent(get(latestReadingAtom)?.diffPct, 1));
const modelFAtom = atom((get) => roundIfPresent(get(latestReadingAtom)?.modelF, 0));
const needsLocationAtom = atom((get) => get(latestReadingAtom)?.modelF === null);

function roundIfPresent(value: number | null | undefined, fractionDigits: number): number | null {
  return typeof value === 'number' ? roundTo(value, fractionDigits) : null;
}

export function TotalFieldCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  return (
    <Card style={tw`grow gap-1`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <SeriesLabel label={t('elements.f')} color="primary" />
        <LiveQualityBadge />
      </View>
      <LiveValue element="f" variant="display" unitVariant="body" />
      <FieldTrace />
      <View style={tw`mt-1 flex-row flex-wrap justify-between gap-x-3`}>
        <ModelCaption />
        <AppText variant="caption" color="secondary">
          {t('trace.duration', { seconds: TRACE_DURATION_MS / 1000 })}
        </AppText>
      </View>
    </Card>
  );
}

function LiveQualityBadge(): ReactElement {
  const { t } = useTranslation('record');
  const quality = useAtomValue(qualityAtom);
  const diffPct = useAtomValue(diffPctAtom);
  if (!quality) return <Badge label={t('waiting')} tone="secondary" icon="hourglass-outline" />;
  return <QualityBadge quality={quality} diffPct={diffPct} />;
}

function ModelCaption(): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatNumber } = useFormatter();
  const modelF = useAtomValue(modelFAtom);
  const needsLocation = useAtomValue(needsLocationAtom);

  if (needsLocation) {
    return (
      <AppText variant="caption" color="secondary">
        {t('model.needsLocation')}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="secondary">
      {t('model.label')}{' '}
      <AppText variant="captionStrong" isNumeric>
        {modelF === null ? t('common:noValue') : t('model.value', { value: formatNumber(modelF) })}
      </AppText>
    </AppText>
  );
}
