import {AppRegistry} from 'react-native';
import App from '../../src/App';
import {installPreviewControls} from './controls';
import {createPreviewServices} from './createPreviewServices';
import {startFileServiceWorker} from './standIns/fileSystem';
import {interceptRemoteRequests} from './standIns/network';

interceptRemoteRequests();
const services = createPreviewServices();
installPreviewControls(services);
await startFileServiceWorker();

AppRegistry.registerComponent('Keelmark', () => App);
AppRegistry.runApplication('Keelmark', {
  rootTag: document.getElementById('root'),
  initialProps: {services},
});
