import { getApiBaseUrl } from '../services/api/transport';
import { device } from '../services/device';

export function useOpenPrivacyNotice(): () => void {
  return () => void device.links.openUrl(`${getApiBaseUrl()}/privacy`);
}
