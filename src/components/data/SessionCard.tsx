import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { Session } from '../../types/session';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { ShareBadge } from '../sharing/ShareBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CARD_CLASSES } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Quantity } from '../ui/Quantity';
import { Touchable } from '../ui/Touchable';

const ROW_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1';

/** Has no label of its own, so a screen reader reads all of its text. */
export const SessionCard = memo(function SessionCard({
  session,
}: {
  session: Session;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['data', 'common']);
  const { formatTime, formatDuration, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { recorder, sessions } = useServices();
  const isRecording = useAtomValue(recorder.activeSessionIdAtom) === session.id;
  const isDamaged = useAtomValue(sessions.damageAtom).damagedSessionIds.has(session.id);

  const { id, name, startedAt, endedAt, readingCount, meanF } = session;
  const time = formatTime(Date.parse(startedAt));
  const readings = preventLineBreaks(t('common:readingCount', { count: readingCount }));
  const details =
    endedAt === null
      ? t('session.detailsWhileRecording', { time, readings })
      : t('session.details', {
          time,
          readings,
          duration: formatDuration(Date.parse(endedAt) - Date.parse(startedAt)),
        });

  return (
    <Touchable
      onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
      style={tw`${CARD_CLASSES} gap-1 py-3`}
    >
      <View style={tw`${ROW_CLASSES}`}>
        <AppText variant="heading" numberOfLines={2} style={tw`min-w-[55%] flex-1`}>
          {name}
        </AppText>
        {meanF !== null && (
          <View aria-label={t('session.meanF', { value: formatNumber(meanF) })}>
            <Quantity variant="heading" value={formatNumber(meanF)} unit={t('common:nanotesla')} />
          </View>
        )}
      </View>
      <View style={tw`${ROW_CLASSES}`}>
        <AppText variant="caption" color="secondary" isNumeric style={tw`shrink`}>
          {details}
        </AppText>
        {isRecording ? (
          <Badge tone="danger" icon="radio-button-on" label={t('session.recording')} />
        ) : (
          <ShareBadge session={session} />
        )}
      </View>
      {isDamaged && (
        <View style={tw`flex-row items-center gap-1.5`}>
          <Icon name="warning" size={15} color="warning" />
          <AppText variant="caption" color="warning" style={tw`flex-1`}>
            {t('session.damaged')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});
