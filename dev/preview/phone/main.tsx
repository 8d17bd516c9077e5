import {LanyardApp, SetupRequiredScreen} from '@/app';

import {applyTextScale} from './applyTextScale';
import {bindDeviceToPage} from './bindDeviceToPage';
import {createPreviewServices} from './createPreviewServices';
import {createDevice, DEVICE_READY_EVENT} from './device';
import {ShareSheet} from './ShareSheet';
import {parseLaunchOptions} from '../launchOptions';

import './phone.css';
import './polyfills';

const options = parseLaunchOptions(window.location.search);
const device = createDevice(options);
const services = createPreviewServices(device, options);

bindDeviceToPage(device);
document.body.classList.toggle('has-system-bars', options.hasSystemBars);
if (options.textScale !== 1) {
  applyTextScale(options.textScale);
}

window.device = device;
window.frameElement?.dispatchEvent(new Event(DEVICE_READY_EVENT));

export const Page = () =>
  options.missingSettings ? (
    <SetupRequiredScreen missingSettings={options.missingSettings.split(',')} />
  ) : (
    <>
      <LanyardApp services={services} />
      <ShareSheet device={device} />
    </>
  );
