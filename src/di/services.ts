import type {ComponentType} from 'react';

import type {CallableName, CampusConfig} from '@contract';

type Unsubscribe = () => void;

/** A changing value, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue: () => Value;
  /** `onChange` may also be called when the value has not changed. */
  subscribe: (onChange: () => void) => Unsubscribe;
}

/** The first call of any method starts Firebase. Failures are `AuthError`s. */
export interface AuthService {
  /** Resolves with the account id. */
  signIn: (email: string, password: string) => Promise<string>;
  /** Deletes the stored credentials. Needs no connection. */
  signOut: () => Promise<void>;
  /** Resolves whether or not an account has `email`. */
  sendPasswordReset: (email: string) => Promise<void>;
  /** The first notification can take 30 s on a bad network. */
  subscribeToAccount: (
    onChange: (accountId: string | null) => void,
  ) => Unsubscribe;
}

export interface FunctionsService {
  /**
   * Rejects with a `RefusalError` if the server refused the request. After any
   * other rejection, the request may or may not have taken effect.
   */
  callFunction: (name: CallableName, request: unknown) => Promise<unknown>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

export interface Clock {
  /** The phone's Unix time, which the user can change. */
  getWallTimeMs: () => number;
  /** Never decreases, but may pause while the phone sleeps. */
  getMonotonicTimeMs: () => number;
}

export interface CameraAccess {
  /** `unavailable` means that the device has no camera. */
  status: 'undetermined' | 'granted' | 'denied' | 'unavailable';
  hasTorch: boolean;
  requestPermission: () => Promise<unknown>;
}

export interface ViewfinderProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, with the decoded text. */
  onDecode: (text: string) => void;
  onError: (error: Error) => void;
}

export interface CameraService {
  /** Updates when the permission changes in the system settings. */
  useCameraAccess: () => CameraAccess;
  /** Fills its parent. Render it only while the status is `granted`. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface BrightnessService {
  raiseBrightness: () => Promise<void>;
  restoreBrightness: () => Promise<void>;
}

export interface ShareService {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareLink: (content: {
    title: string;
    message: string;
    url: string;
  }) => Promise<void>;
}

export interface HapticsService {
  playFeedback: (kind: 'success' | 'error' | 'warning') => void;
}

export interface LinkingService {
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Resolves with the deep link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (onUrl: (url: string) => void) => Unsubscribe;
}

/** Everything that the app takes from its entry point. */
export interface Services {
  campus: CampusConfig;
  auth: AuthService;
  functions: FunctionsService;
  storage: KeyValueStorage;
  clock: Clock;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  camera: CameraService;
  brightness: BrightnessService;
  share: ShareService;
  haptics: HapticsService;
  linking: LinkingService;
  hideSplashScreen: () => Promise<void>;
}
