import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackgroundReportingSection } from '../../src/components/background/BackgroundReportingSection';
import { StackHeader } from '../../src/components/navigation/StackHeader';
import { AppSettingsCard } from '../../src/components/settings/AppSettingsCard';
import { RecordingSettingsCard } from '../../src/components/settings/RecordingSettingsCard';
import { UnreadableSettingsBanner } from '../../src/components/settings/UnreadableSettingsBanner';
import { AutoShareRow } from '../../src/components/sharing/AutoShareRow';
import { Card } from '../../src/components/ui/Card';
import { Divider } from '../../src/components/ui/Divider';
import { Screen } from '../../src/components/ui/Screen';
import { SectionTitle } from '../../src/components/ui/SectionTitle';
import { useTheme } from '../../src/hooks/useTheme';

export function SettingsScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <UnreadableSettingsBanner />
      <SectionTitle title={t('sections.recording')} />
      <RecordingSettingsCard />
      <SectionTitle title={t('sections.contribute')} />
      <Card style={tw`gap-3`}>
        <BackgroundReportingSection />
        <Divider />
        <AutoShareRow />
      </Card>
      <SectionTitle title={t('sections.app')} />
      <AppSettingsCard />
    </Screen>
  );
}
