import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconCircle } from '../ui/IconCircle';

const TERMS = [
  { key: 'sent', icon: 'cloud-upload', tone: 'primary' },
  { key: 'published', icon: 'earth', tone: 'primary' },
  { key: 'permanent', icon: 'alert-circle', tone: 'warning' },
] as const;

interface ConsentDialogProps {
  mode: 'manual' | 'automatic';
  onAgree: () => void;
  onDecline: () => void;
}

export function ConsentDialog({ mode, onAgree, onDecline }: ConsentDialogProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('sharing');
  return (
    <ConfirmDialog
      title={t(`consent.${mode}.title`)}
      message={t(`consent.${mode}.message`)}
      confirmLabel={t(`consent.${mode}.confirm`)}
      cancelLabel={t('consent.decline')}
      onConfirm={onAgree}
      onCancel={onDecline}
    >
      {TERMS.map(({ key, icon, tone }) => (
        <View key={key} style={tw`flex-row gap-3`}>
          <IconCircle name={icon} tone={tone} size={36} />
          <View style={tw`flex-1`}>
            <AppText variant="label">{t(`consent.${key}.title`)}</AppText>
            <AppText variant="caption" color="secondary">
              {t(`consent.${key}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </ConfirmDialog>
  );
}
