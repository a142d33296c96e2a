import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const TOPICS = [
  { key: 'sharing', icon: 'cloud-upload' },
  { key: 'maps', icon: 'map' },
  { key: 'kp', icon: 'sunny' },
] as const;

export function PrivacyCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('about');
  return (
    <Card style={tw`gap-4`}>
      {TOPICS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`privacy.${key}.name`)}
          description={t(`privacy.${key}.description`)}
        />
      ))}
    </Card>
  );
}
