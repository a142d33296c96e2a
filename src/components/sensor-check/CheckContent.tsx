import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SensorCheckState } from '../../hooks/useSensorCheck';
import { Banner } from '../ui/Banner';
import { CheckIntroduction } from './CheckIntroduction';
import { CheckProgress } from './CheckProgress';
import { CheckResult } from './CheckResult';

export function CheckContent({ state }: { state: SensorCheckState }): ReactElement {
  const { t } = useTranslation('sensorCheck');
  switch (state.phase) {
    case 'ready':
      return <CheckIntroduction />;
    case 'starting':
      return <CheckProgress progress={null} />;
    case 'resting':
    case 'turning':
      return <CheckProgress progress={state} />;
    case 'finished':
      return <CheckResult assessment={state.assessment} />;
    case 'noData':
    case 'interrupted':
      return (
        <>
          <Banner
            tone="warning"
            icon="warning-outline"
            title={t(`${state.phase}.title`)}
            message={t(`${state.phase}.message`)}
          />
          <CheckIntroduction />
        </>
      );
  }
}
