import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface TabHeaderProps {
  icon: IconName;
  title: string;
  /** Icon buttons before the Settings button. */
  actions?: ReactNode;
}

export function TabHeader({ icon, title, actions }: TabHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center py-2 pl-4 pr-1.5`}>
      <Icon name={icon} size={26} />
      <AppText
        role="heading"
        variant="title"
        color="primary"
        numberOfLines={1}
        style={tw`ml-2.5 flex-1`}
      >
        {title}
      </AppText>
      {actions}
      <IconButton
        icon="settings-outline"
        label={t('actions.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
