// The entry of debug builds: the device's adapters, against the backend of `npm run dev`.
import 'react-native-get-random-values';
import Config from 'react-native-config';
import {createDeviceServices} from 'device/createDeviceServices';
import {registerApp} from '../../src/registerApp';
import {connectEmulators} from '../backend/connectEmulators';
import {
  DEVELOPMENT_BASE_PORT,
  FIREBASE_OPTIONS,
  getEmulatorAddresses,
  getPorts,
  HOST,
} from '../backend/ports';
import {seedTestAccounts} from '../seed';
import {consoleCrashReporter} from '../standIns/consoleCrashReporter';

const services = createDeviceServices({
  firebaseOptions: FIREBASE_OPTIONS,
  appleWebClient: {
    servicesId: Config.APPLE_SERVICES_ID,
    redirectUri: Config.APPLE_REDIRECT_URI,
  },
  privacyPolicyUrl: `http://${HOST}:${DEVELOPMENT_BASE_PORT}/privacy.html`,
  crashReporter: consoleCrashReporter,
});
const firebase = connectEmulators(
  services.firebase,
  getEmulatorAddresses(getPorts(DEVELOPMENT_BASE_PORT)),
);

registerApp({...services, firebase}, {onStoreCreated: seedTestAccounts});
