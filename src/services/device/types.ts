import type { ComponentType } from 'react';

/** A file on the device. An `Image` can show its `uri`. */
export type LocalFile = { uri: string; name: string; mimeType: string };

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Network = {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type Links = {
  getInitialUrl(): Promise<string | null>;
  /** Reports each link that opens the running app. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  /** Returns Google Play's referrer query string, or null where there is none. */
  getInstallReferrer(): Promise<string | null>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
};

export type Sharing = {
  shareText(message: string): Promise<void>;
  /** Falls back to the share sheet when WhatsApp is not installed. */
  shareOnWhatsApp(message: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  printFile(file: LocalFile): Promise<void>;
};

export type Files = {
  /** Opens the document picker. Returns null when the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
  writeToCache(
    content: ArrayBuffer,
    description: Omit<LocalFile, 'uri'>
  ): Promise<LocalFile>;
  /** Deletes every file that was written to the cache or picked. */
  clearCache(): Promise<void>;
  appendToForm(
    form: FormData,
    fieldName: string,
    file: LocalFile
  ): Promise<void>;
};

export type PhotoPickOptions = {
  source: 'camera' | 'library';
  limit: number;
  /** Defaults to JPEG. PNG keeps transparency. */
  format?: 'jpeg' | 'png';
};

export type PhotoPickResult =
  | { status: 'picked'; files: LocalFile[] }
  | { status: 'denied' }
  | { status: 'cancelled' };

export type Photos = {
  /** Asks for permission if the source needs it. */
  pick(options: PhotoPickOptions): Promise<PhotoPickResult>;
};

export type PasteButtonProps = { onPaste: (text: string) => void };

export type Clipboard = {
  copyText(text: string): Promise<void>;
  /** On iOS 16 and later it raises a permission prompt, which `PasteButton` avoids. */
  readText(): Promise<string>;
  /** The system's paste control, where the platform has one. */
  PasteButton: ComponentType<PasteButtonProps> | null;
};

export type RestAlert = { id: string; at: Date; title: string; body: string };

export type RestAlerts = {
  /**
   * Replaces any alert with the same id. Asks for permission on first use, and
   * schedules nothing when it is denied.
   */
  schedule(alert: RestAlert): Promise<void>;
  /** Also removes the alert from the notification list, if it has been delivered. */
  cancel(id: string): Promise<void>;
  /** False on Android 12 and later until the user allows exact alarms. */
  canScheduleExactly(): Promise<boolean>;
  /** Opens the system setting, and resolves to whether it was allowed. */
  requestExactScheduling(): Promise<boolean>;
};

export type PushToken = { platform: 'ios' | 'android'; value: string };

export type Push = {
  /** Asks for permission on first use. Returns null when push is denied or unsupported. */
  getToken(): Promise<PushToken | null>;
};

export type NotificationTap =
  { kind: 'restAlert'; id: string } | { kind: 'push' };

export type NotificationTaps = {
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribe(listener: (tap: NotificationTap) => void): () => void;
};

export type Haptics = {
  playSuccess(): void;
  playWarning(): void;
};

export type KeepAwake = {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
};

export type BillingPlan = 'monthly' | 'yearly';

/** The server verifies `receipt`; the app never grants a tier itself. */
export type StoreTier = { tier: 'free' } | { tier: 'paid'; receipt: string };

export type Billing = {
  isAvailable: boolean;
  getTier(): Promise<StoreTier>;
  /** Resolves to the free tier when the buyer cancels. */
  purchase(plan: BillingPlan): Promise<StoreTier>;
  restore(): Promise<StoreTier>;
};

export type DateTimePickerProps = {
  isVisible: boolean;
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Opens on the list of years, where the platform has one. */
  startsWithYear?: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** Everything that the app asks of the phone. The entry point hands it in. */
export type Device = {
  secureStorage: SecureStorage;
  network: Network;
  links: Links;
  sharing: Sharing;
  files: Files;
  photos: Photos;
  clipboard: Clipboard;
  restAlerts: RestAlerts;
  push: Push;
  notificationTaps: NotificationTaps;
  haptics: Haptics;
  keepAwake: KeepAwake;
  billing: Billing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
