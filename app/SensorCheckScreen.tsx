import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../src/components/navigation/StackHeader';
import { CheckContent } from '../src/components/sensor-check/CheckContent';
import { Button } from '../src/components/ui/Button';
import { ButtonRow } from '../src/components/ui/ButtonRow';
import { Screen } from '../src/components/ui/Screen';
import { useSensorCheck } from '../src/hooks/useSensorCheck';

export function SensorCheckScreen(): ReactElement {
  const { t } = useTranslation(['sensorCheck', 'common']);
  const navigation = useNavigation();
  const { state, isRunning, startCheck, cancelCheck } = useSensorCheck();

  function renderActions(): ReactElement {
    if (isRunning) {
      return (
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={cancelCheck} />
      );
    }
    if (state.phase !== 'finished') {
      return <Button icon="play" label={t('start')} onPress={startCheck} />;
    }
    const hasPassed = state.assessment.verdict === 'passed';
    return (
      <ButtonRow>
        <Button
          variant={hasPassed ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('repeat')}
          onPress={startCheck}
        />
        <Button
          variant={hasPassed ? 'primary' : 'secondary'}
          label={t('done')}
          onPress={() => navigation.goBack()}
        />
      </ButtonRow>
    );
  }

  return (
    <Screen header={<StackHeader title={t('title')} />} footer={renderActions()}>
      <CheckContent state={state} />
    </Screen>
  );
}
