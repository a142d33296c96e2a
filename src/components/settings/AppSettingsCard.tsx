import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { ClearDataDialog } from '../data/ClearDataDialog';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';

const NANOTESLA_PER_MICROTESLA = 1000;

export function AppSettingsCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { themePreference } = useSettings();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  return (
    <Card style={tw`gap-3 pb-3`}>
      <ListRow
        icon="color-palette"
        title={t('appearance.title')}
        description={
          themePreference === 'system'
            ? t('appearance.system.description')
            : t(`appearance.${themePreference}.name`)
        }
        onPress={() => navigation.navigate('Appearance')}
      />
      <Divider />
      <ListRow
        icon="magnet"
        title={t('units.title')}
        description={t('units.description', { nanotesla: NANOTESLA_PER_MICROTESLA })}
      />
      <Divider />
      <ListRow
        icon="information-circle"
        title={t('about.title')}
        description={t('about.description')}
        onPress={() => navigation.navigate('About')}
      />
      <Divider />
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t('clearStoredData')}
        onPress={() => setIsClearDialogOpen(true)}
      />
      {isClearDialogOpen && <ClearDataDialog onClose={() => setIsClearDialogOpen(false)} />}
    </Card>
  );
}
