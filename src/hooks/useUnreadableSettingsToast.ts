import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** Tells the user that defaults are in use, before they record with the wrong interval. */
export function useUnreadableSettingsToast(): void {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const showToast = useToast();
  const isUnreadable = useAtomValue(useServices().settings.isUnreadableAtom);

  useEffect(() => {
    if (!isUnreadable) return;
    showToast({
      tone: 'warning',
      message: t('unreadable.title'),
      action: { label: t('unreadable.review'), onPress: () => navigation.navigate('Settings') },
    });
  }, [isUnreadable, navigation, showToast, t]);
}
