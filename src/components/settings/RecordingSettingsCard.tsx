import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { RECORDING_INTERVAL_SEC, settingsSchema } from '../../services/settings/settingsSchema';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SliderField } from '../ui/SliderField';

const ACCURACY_MODES = settingsSchema.shape.accuracyMode.options;

export function RecordingSettingsCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['settings', 'common']);
  const { intervalSec, accuracyMode } = useSettings();
  const updateSettings = useUpdateSettings();
  const isRecording = useAtomValue(useServices().recorder.isRecordingAtom);

  return (
    <Card style={tw`gap-2`}>
      <SliderField
        label={t('recordingInterval')}
        value={intervalSec}
        range={RECORDING_INTERVAL_SEC}
        formatValue={(seconds) => t('common:duration.seconds', { seconds })}
        onCommit={(value) => updateSettings({ intervalSec: value })}
      />
      <Divider />
      <AppText variant="label" style={tw`pt-1`}>
        {t('accuracy.title')}
      </AppText>
      <SegmentedControl
        label={t('accuracy.title')}
        options={ACCURACY_MODES.map((value) => ({ value, label: t(`accuracy.${value}`) }))}
        value={accuracyMode}
        onChange={(value) => updateSettings({ accuracyMode: value })}
      />
      <AppText variant="caption" color="secondary">
        {t(`accuracy.description.${accuracyMode}`)}
      </AppText>
      {isRecording && (
        <Banner tone="secondary" icon="information-circle" message={t('appliesToNextRecording')} />
      )}
    </Card>
  );
}
