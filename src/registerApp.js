import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from './App';

export function registerApp(services) {
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
}
