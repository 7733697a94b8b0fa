import { registerRootComponent } from 'expo';
import { App } from './App';
import { client } from './src/api/client';
import { reportCrashes } from './src/platform/crash-reports';

reportCrashes(client);
registerRootComponent(App);
