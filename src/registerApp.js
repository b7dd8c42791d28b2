import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';

/** `onStoreCreated(store)` runs before the first action is dispatched. */
export function registerApp(services, {onStoreCreated} = {}) {
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} onStoreCreated={onStoreCreated} />
  ));
}
