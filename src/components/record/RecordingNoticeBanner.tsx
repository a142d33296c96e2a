import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { RecordingNotice } from '../../services/recording/recorder';
import { MAX_READING_COUNT } from '../../services/sessions/sessionRepository';
import { Banner, type BannerAction, type BannerProps } from '../ui/Banner';

const NOTICE_STYLES: Record<RecordingNotice['cause'], Pick<BannerProps, 'tone' | 'icon'>> = {
  interrupted: { tone: 'warning', icon: 'pause-circle-outline' },
  readingLimit: { tone: 'warning', icon: 'stop-circle-outline' },
  damaged: { tone: 'danger', icon: 'alert-circle-outline' },
  storageFull: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function RecordingNoticeBanner(): ReactElement | null {
  const notice = useAtomValue(useServices().recorder.noticeAtom);
  return notice && <NoticeBanner notice={notice} />;
}

function NoticeBanner({ notice: { cause, sessionId } }: { notice: RecordingNotice }): ReactElement {
  const { recorder, sessions } = useServices();
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const showToast = useToast();
  const sessionExistsAtom = useMemo(
    () => atom((get) => get(sessions.sessionsAtom)?.some(({ id }) => id === sessionId)),
    [sessions, sessionId],
  );
  const sessionExists = useAtomValue(sessionExistsAtom);
  const textKey = sessionId === null ? 'notStarted' : cause;
  const title = t(`notice.${textKey}.title`, { limit: MAX_READING_COUNT });

  // The Record tab stays mounted, so this reaches a user who is on another screen.
  useEffect(() => {
    if (!navigation.isFocused()) showToast({ tone: 'warning', message: title });
  }, [navigation, showToast, title]);

  const actions: BannerAction[] = [{ label: t('notice.dismiss'), onPress: recorder.dismissNotice }];
  if (sessionId !== null && sessionExists) {
    const onPress = (): void => navigation.navigate('SessionDetail', { sessionId });
    actions.unshift({ label: t('notice.open'), onPress });
  }

  return (
    <Banner
      {...NOTICE_STYLES[cause]}
      title={title}
      message={t(`notice.${textKey}.message`)}
      actions={actions}
    />
  );
}
