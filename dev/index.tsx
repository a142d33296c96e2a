import { registerRootComponent } from 'expo';

import { scenarioSchema } from './scenario';
import { SimulatedApp } from './SimulatedApp';

const query = Object.fromEntries(new URLSearchParams(window.location.search));
const scenario = scenarioSchema.parse(query);

registerRootComponent(() => <SimulatedApp scenario={scenario} />);
