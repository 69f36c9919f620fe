import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerBackgroundTasks } from './src/notifications/registerBackgroundTasks';
import { createNativeServices } from './src/services/nativeServices';

const services = createNativeServices();
registerBackgroundTasks(services);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
