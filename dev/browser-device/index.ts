import type { Device } from '../../src/services/device';
import { clipboard } from '../../src/services/device/native/clipboard';
import { photos } from '../../src/services/device/native/photos';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { files, saveFile } from './files';

function subscribeToNetwork(listener: (isOnline: boolean) => void) {
  const reportState = () => listener(navigator.onLine);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  reportState();
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}

/** Reads a parameter of the preview's address once, as a phone delivers a link once. */
async function takeUrlParameter(name: string): Promise<string | null> {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return value;
}

/** Stands in for a phone in the browser preview. */
export function createBrowserDevice(): Omit<Device, 'billing'> {
  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    network: { subscribe: subscribeToNetwork },
    links: {
      getInitialUrl: () => takeUrlParameter('link'),
      getInstallReferrer: () => takeUrlParameter('referrer'),
      subscribe: () => () => undefined,
      openUrl: async (url) => void window.open(url),
      openSettings: async () => alert('A phone opens its settings here.'),
    },
    sharing: {
      shareText: async (message) => alert(`Share sheet\n\n${message}`),
      shareOnWhatsApp: async (message) => alert(`WhatsApp\n\n${message}`),
      shareFile: saveFile,
      printFile: async ({ uri }) => void window.open(uri),
    },
    files,
    photos,
    clipboard,
    restAlerts: {
      schedule: async (restAlert) => console.info('Rest alert', restAlert),
      cancel: async () => undefined,
      canScheduleExactly: async () => true,
      requestExactScheduling: async () => true,
    },
    push: { getToken: async () => null },
    notificationTaps: { subscribe: () => () => undefined },
    haptics: { playSuccess: () => undefined, playWarning: () => undefined },
    keepAwake: {
      activate: async () => undefined,
      deactivate: async () => undefined,
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
