import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createServices } from '@/infrastructure/createServices';

const services = createServices();

registerRootComponent(() => <AppRoot services={services} />);
