import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import packageJson from '../../package.json';
import { GlossaryCard } from '../../src/components/about/GlossaryCard';
import { ModelEditionsCard } from '../../src/components/about/ModelEditionsCard';
import { PrivacyCard } from '../../src/components/about/PrivacyCard';
import { DipoleIllustration } from '../../src/components/field/DipoleIllustration';
import { StackHeader } from '../../src/components/navigation/StackHeader';
import { AppText } from '../../src/components/ui/AppText';
import { Banner } from '../../src/components/ui/Banner';
import { Screen } from '../../src/components/ui/Screen';
import { SectionTitle } from '../../src/components/ui/SectionTitle';
import { useTheme } from '../../src/hooks/useTheme';

export function AboutScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('about');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <View style={tw`items-center gap-1 pb-2`}>
        <DipoleIllustration />
        <AppText variant="title" color="primary" style={tw`pt-2`}>
          {t('appName')}
        </AppText>
        <AppText variant="label">{t('version', { version: packageJson.version })}</AppText>
        <AppText variant="caption" color="secondary" style={tw`text-center`}>
          {t('tagline')}
        </AppText>
      </View>
      <Banner
        tone="warning"
        icon="warning"
        title={t('caution.title')}
        message={t('caution.message')}
      />
      <SectionTitle title={t('terms.title')} />
      <GlossaryCard />
      <SectionTitle title={t('models.title')} />
      <ModelEditionsCard />
      <SectionTitle title={t('privacy.title')} />
      <PrivacyCard />
    </Screen>
  );
}
