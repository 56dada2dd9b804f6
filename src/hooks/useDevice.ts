import { type Device, device } from '../services/device';

export function useDevice(): Device {
  return device;
}
