import {AppRegistry} from 'react-native';

import {LanyardApp} from '@/app';
import {createPhoneServices} from '@/platform/createPhoneServices';
import {connectFirebase} from '@/platform/firebase/connectFirebase';

import {name as appName} from '../../app.json';
import {demoCampusConfig} from '../campus/config';
import {attachEmulators} from '../emulators/attachEmulators';
import {DEV_PORTS, HOST} from '../emulators/settings';

// The iOS Simulator shares the computer's loopback address. On Android,
// `npm run android` forwards the emulators' ports with `adb reverse`.
const services = createPhoneServices(demoCampusConfig, (config, persistence) =>
  attachEmulators(connectFirebase(config, persistence), HOST, DEV_PORTS),
);

const DevApp = () => <LanyardApp services={services} />;

AppRegistry.registerComponent(appName, () => DevApp);
