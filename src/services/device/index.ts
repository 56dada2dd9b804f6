import type { Device } from './types';

export type * from './types';

/** Set by `initializeApp` before the first render. */
export let device: Device;

export function installDevice(adapters: Device): void {
  device = adapters;
}
