import 'react-native-get-random-values';
import {createDeviceServices} from 'device/createDeviceServices';
import {readConfiguration} from 'device/readConfiguration';
import {startCrashReporter} from 'device/startCrashReporter';
import {registerApp} from './src/registerApp';

const configuration = readConfiguration();
const crashReporter = startCrashReporter();

registerApp(createDeviceServices({...configuration, crashReporter}));
