import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** A longer title, such as a session's default name, would not fit on one line. */
const MAX_LARGE_TITLE_LENGTH = 20;

interface StackHeaderProps {
  title: string;
  /** Icon buttons after the title. */
  actions?: ReactNode;
}

export function StackHeader({ title, actions }: StackHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={tw`flex-row items-center px-1.5 py-2`}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant={title.length * fontScale > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'subtitle'}
        numberOfLines={2}
        style={tw`flex-1`}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}
