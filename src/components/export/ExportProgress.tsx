import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionExport } from '../../hooks/useSessionExport';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

interface ExportProgressProps {
  sessionExport: SessionExport;
}

/** Visible only between the first and the last chunk, so a small export does not flash it. */
export function ExportProgress({ sessionExport }: ExportProgressProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation(['exports', 'common']);
  const { activeFormat, progressAtom, cancelExport } = sessionExport;
  const fraction = useAtomValue(progressAtom);
  if (activeFormat === null || fraction === 0 || fraction === 1) return null;

  const label = t('preparing', { format: t(`formatName.${activeFormat}`) });
  return (
    <Card style={tw`flex-row items-center gap-4 py-2.5`}>
      <View style={tw`flex-1 gap-2`}>
        <View style={tw`flex-row items-end justify-between gap-2`}>
          <AppText variant="captionStrong" style={tw`shrink`}>
            {label}
          </AppText>
          <AppText variant="caption" color="secondary" isNumeric>
            {t('percent', { percent: Math.round(fraction * 100) })}
          </AppText>
        </View>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button
        variant="plain"
        label={t('common:actions.cancel')}
        accessibilityLabel={t('cancel')}
        onPress={cancelExport}
      />
    </Card>
  );
}
