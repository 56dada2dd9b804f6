import type { Device } from '../types';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetwork } from './network';
import { notificationTaps } from './notificationTaps';
import { photos } from './photos';
import { push } from './push';
import { restAlerts } from './restAlerts';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeDevice(apiBaseUrl: string): Device {
  return {
    secureStorage,
    network: createNetwork(apiBaseUrl),
    links,
    sharing,
    files,
    photos,
    clipboard,
    restAlerts,
    push,
    notificationTaps,
    haptics,
    keepAwake,
    billing,
    DateTimePicker: NativeDateTimePicker,
  };
}
