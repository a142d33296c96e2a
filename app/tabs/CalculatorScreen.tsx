import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { InputCard } from '../../src/components/calculator/InputCard';
import { ResultSection } from '../../src/components/calculator/ResultSection';
import { TabHeader } from '../../src/components/navigation/TabHeader';
import { Button } from '../../src/components/ui/Button';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { useCalculator } from '../../src/hooks/useCalculator';
import { useCalculatorScroll } from '../../src/hooks/useCalculatorScroll';
import { useIsKeyboardVisible } from '../../src/hooks/useIsKeyboardVisible';
import { useReopenedCalculation } from '../../src/hooks/useReopenedCalculation';
import { useTheme } from '../../src/hooks/useTheme';

/** The shortest window that shows the whole form at the default text size. */
const MIN_FORM_WINDOW_HEIGHT = 720;

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const calculator = useCalculator();
  const { form, submission, calculation, isResultStale, submitForm, openCalculation } = calculator;
  const isKeyboardVisible = useIsKeyboardVisible();
  const { scrollViewRef, contentRef, resultRef, fieldRefs } = useCalculatorScroll(
    submission,
    isKeyboardVisible,
  );
  useReopenedCalculation(openCalculation);

  const computeButton = <Button label={t('compute')} onPress={() => submitForm(form)} />;
  const isWindowShort = height < MIN_FORM_WINDOW_HEIGHT * fontScale;
  // The footer stays in view, also above the keyboard.
  const isComputeInFooter = (isKeyboardVisible || isWindowShort) && !calculation;

  const header = (
    <TabHeader
      icon="calculator"
      title={t('common:tabs.calculator')}
      actions={
        <IconButton
          icon="time-outline"
          label={t('history.title')}
          onPress={() => navigation.navigate('CalculatorHistory')}
        />
      }
    />
  );

  return (
    <Screen
      hasTabBar
      header={header}
      footer={isComputeInFooter && computeButton}
      scrollViewRef={scrollViewRef}
    >
      <View ref={contentRef} collapsable={false} style={tw`gap-3`}>
        <InputCard
          calculator={calculator}
          fieldRefs={fieldRefs}
          isWindowShort={isWindowShort}
          computeButton={!isComputeInFooter && computeButton}
        />
        <View ref={resultRef} collapsable={false} style={tw`gap-3`}>
          <ResultSection calculation={calculation} isStale={isResultStale} />
        </View>
      </View>
    </Screen>
  );
}
