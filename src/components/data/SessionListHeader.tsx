import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Session } from '../../types/session';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { UnreadableSessionsBanner } from './UnreadableSessionsBanner';

interface SessionListHeaderProps {
  sessions: Session[];
  onClearPress: () => void;
}

export function SessionListHeader({
  sessions,
  onClearPress,
}: SessionListHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['data', 'common']);
  const navigation = useNavigation();
  const readingCount = sessions.reduce((sum, session) => sum + session.readingCount, 0);
  return (
    <View style={tw`gap-3 pb-3`}>
      {sessions.length > 0 && (
        <View style={tw`-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3`}>
          <AppText variant="caption" color="secondary" isNumeric style={tw`min-w-[40%] flex-1`}>
            {t('totals', {
              sessions: t('sessionCount', { count: sessions.length }),
              readings: preventLineBreaks(t('common:readingCount', { count: readingCount })),
            })}
          </AppText>
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={t('clearAll')}
            onPress={onClearPress}
          />
        </View>
      )}
      <Card style={tw`py-3`}>
        <ListRow
          icon="earth"
          title={t('crowdMap.title')}
          description={t('crowdMap.description')}
          onPress={() => navigation.navigate('CrowdMap')}
        />
      </Card>
      <UnreadableSessionsBanner />
    </View>
  );
}
