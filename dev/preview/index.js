import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {registerApp} from '../../src/registerApp';
import {seedTestAccounts} from '../seed';
import {installPreviewControls} from './controls';
import {createPreviewServices} from './createPreviewServices';
import {startFileServiceWorker} from './standIns/fileSystem';
import {interceptRemoteRequests} from './standIns/network';

interceptRemoteRequests();
const services = createPreviewServices();
installPreviewControls(services);
await startFileServiceWorker();

registerApp(services, {onStoreCreated: seedTestAccounts});
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
