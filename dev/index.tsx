import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/AppRoot';

import { DevPanel } from './DevPanel';
import { createDevServices } from './standIns/createDevServices';

const services = createDevServices();

registerRootComponent(() => (
  <SafeAreaProvider>
    <AppRoot services={services} />
    <DevPanel files={services.files} />
  </SafeAreaProvider>
));
