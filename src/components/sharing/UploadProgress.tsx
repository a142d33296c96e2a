import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getEndSequence } from '../../services/sharing/shareProgress';
import type { Session } from '../../types/session';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';

interface UploadProgressProps {
  session: Session;
  onCancel: () => void;
}

export function UploadProgress({ session, onCancel }: UploadProgressProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('sharing');
  const { nextSequence, skippedReadingCount } = session.share;
  const sentCount = nextSequence - skippedReadingCount;
  const totalCount = getEndSequence(session) - skippedReadingCount;
  return (
    <View style={tw`flex-row items-center gap-2.5 rounded-xl bg-primaryTint py-3 pl-3 pr-1`}>
      <Icon name="cloud-upload" />
      <View style={tw`flex-1 gap-2`}>
        <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
          <AppText variant="captionStrong" color="primary">
            {t('badge.uploading')}
          </AppText>
          <AppText variant="caption" color="primary" isNumeric>
            {t('status.progress', { sentCount, totalCount })}
          </AppText>
        </View>
        <ProgressBar label={t('badge.uploading')} fraction={sentCount / Math.max(1, totalCount)} />
      </View>
      <IconButton icon="close" color="primary" label={t('cancelUpload')} onPress={onCancel} />
    </View>
  );
}
