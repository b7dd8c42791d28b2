import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';
import {startApp} from './startApp';

/** `onStoreCreated(store)` runs before the first action is dispatched. */
export function registerApp(platformServices, {onStoreCreated} = {}) {
  const {services, store} = startApp(platformServices, {onStoreCreated});
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} store={store} />
  ));
}
