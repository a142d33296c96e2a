import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '../../src/components/navigation/StackHeader';
import { ThemeSwatch } from '../../src/components/settings/ThemeSwatch';
import { Banner } from '../../src/components/ui/Banner';
import { Screen } from '../../src/components/ui/Screen';
import { useSettings, useUpdateSettings } from '../../src/hooks/useSettings';
import { useTheme } from '../../src/hooks/useTheme';
import { settingsSchema } from '../../src/services/settings/settingsSchema';

const THEME_PREFERENCES = settingsSchema.shape.themePreference.options;

export function AppearanceScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const { themePreference } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<StackHeader title={t('appearance.title')} />}>
      <View
        role="radiogroup"
        aria-label={t('appearance.title')}
        style={tw`flex-row flex-wrap gap-3`}
      >
        {THEME_PREFERENCES.map((preference) => (
          <ThemeSwatch
            key={preference}
            preference={preference}
            isSelected={preference === themePreference}
            onSelect={() => updateSettings({ themePreference: preference })}
          />
        ))}
      </View>
      <Banner tone="secondary" icon="moon" message={t('appearance.nightNote')} />
    </Screen>
  );
}
