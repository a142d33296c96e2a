import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { scenarioSchema } from './scenario';
import { SimulatedApp } from './SimulatedApp';

const query = Object.fromEntries(new URLSearchParams(window.location.search));
const scenario = scenarioSchema.parse(query);
Dimensions.get('window').fontScale = scenario.fontScale;

registerRootComponent(() => <SimulatedApp scenario={scenario} />);
