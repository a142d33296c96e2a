import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { FigureEightIllustration } from '../compass/FigureEightIllustration';
import { DipoleIllustration } from '../field/DipoleIllustration';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';

const PAGES = [
  { key: 'measure', illustration: <DipoleIllustration /> },
  { key: 'quality', illustration: <FigureEightIllustration width={210} /> },
  { key: 'sharing', illustration: <IconCircle name="shield-checkmark" size={108} /> },
] as const;

export function WelcomeSheet(): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation('welcome');
  const { hasSeenWelcome } = useSettings();
  const areSettingsUnreadable = useAtomValue(useServices().settings.isUnreadableAtom);
  const updateSettings = useUpdateSettings();
  // Unreadable settings belong to a returning user. The sheet also closes when the write fails.
  const [isOpen, setIsOpen] = useState(!hasSeenWelcome && !areSettingsUnreadable);
  const [pageIndex, setPageIndex] = useState(0);
  if (!isOpen) return null;

  const { key, illustration } = PAGES[pageIndex];
  const isLastPage = pageIndex === PAGES.length - 1;

  function closeSheet(): void {
    setIsOpen(false);
    void updateSettings({ hasSeenWelcome: true });
  }

  return (
    <BottomSheet
      title={t('title')}
      onClose={closeSheet}
      headerAction={
        <Button variant="plain" label={t('skip')} onPress={closeSheet} style={tw`px-2.5`} />
      }
      footer={
        <>
          <PageIndicator pageIndex={pageIndex} />
          <Button
            label={t(isLastPage ? 'finish' : 'next')}
            onPress={isLastPage ? closeSheet : () => setPageIndex(pageIndex + 1)}
          />
        </>
      }
    >
      <View style={tw`h-40 items-center justify-center`}>{illustration}</View>
      <View aria-live="polite" style={tw`min-h-31 gap-2`}>
        <AppText role="heading" variant="title" style={tw`text-center`}>
          {t(`${key}.title`)}
        </AppText>
        <AppText color="secondary" style={tw`text-center`}>
          {t(`${key}.description`)}
        </AppText>
      </View>
    </BottomSheet>
  );
}

function PageIndicator({ pageIndex }: { pageIndex: number }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('welcome');
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { page: pageIndex + 1, pageCount: PAGES.length })}
      style={tw`flex-row justify-center gap-1.5`}
    >
      {PAGES.map(({ key }, index) => (
        <View
          key={key}
          style={tw.style(
            'h-2 rounded-full',
            index === pageIndex ? 'w-6 bg-primaryFill' : 'w-2 bg-border',
          )}
        />
      ))}
    </View>
  );
}
