import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { App } from '../app/App';
import { createServices, type Services } from '../src/services/createServices';
import { seedScenario } from './demo/seedScenario';
import type { Scenario } from './scenario';
import { createSimulatedPhone } from './simulation/simulatedPhone';

const PHONE_FRAME_STYLE: ViewStyle = {
  flex: 1,
  width: '100%',
  maxWidth: 430,
  marginHorizontal: 'auto',
};

export function SimulatedApp({ scenario }: { scenario: Scenario }): ReactElement {
  const [launch, setLaunch] = useState<{ id: string; services: Services }>();

  useEffect(() => {
    const phone = createSimulatedPhone(scenario);

    function restartApp(): void {
      const services = createServices(phone.platform);
      phone.platform.backgroundTask.define(services.background.handleFix);
      globalThis.simulator = { ...phone, services, restartApp };
      setLaunch({ id: phone.platform.generateId(), services });
    }

    void seedScenario(createServices(phone.platform), scenario).then(restartApp);
  }, [scenario]);

  return (
    <View style={PHONE_FRAME_STYLE}>
      {launch && <App key={launch.id} services={launch.services} />}
    </View>
  );
}
