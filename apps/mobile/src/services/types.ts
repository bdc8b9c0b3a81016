import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ApiClient, Coordinates } from './apiTypes';
import type { MapViewProps } from './mapTypes';

export type Unsubscribe = () => void;

/** `interrupted` means that a call has taken over the audio. */
export type TranscriptionFailure = 'permission_denied' | 'unavailable' | 'interrupted' | 'failed';

/** The end of an utterance. `transcript` is empty when the recognizer heard no speech. */
export type TranscriptionResult =
  | { status: 'completed'; transcript: string }
  | { status: TranscriptionFailure };

/** A speech recognizer. It has no timers: the caller decides when listening ends. */
export interface Transcriber {
  /** Opens the microphone. Rejects when the recognizer cannot start. */
  start(): Promise<void>;
  /** Closes the microphone and requests the result. Some recognizers never send one. */
  stop(): Promise<void>;
  /** Releases the recognizer in any state. No event follows until the next `start`. */
  release(): Promise<void>;
  /** `level` is the input level, from 0 to 1. */
  onLevel(listener: (level: number) => void): Unsubscribe;
  /** `transcript` is the whole text so far. */
  onPartial(listener: (transcript: string) => void): Unsubscribe;
  /** Fires at most once per `start`, and before `stop` if the recognizer ends by itself. */
  onResult(listener: (result: TranscriptionResult) => void): Unsubscribe;
}

export interface SpeechSynthesizer {
  /** Resolves when the audio has ended. Never rejects. */
  speakText(text: string): Promise<'finished' | 'stopped' | 'failed'>;
  /** Resolves when the audio has ended, so that the microphone can open. Never rejects. */
  stopSpeaking(): Promise<void>;
}

export interface LocationProvider {
  /** Rejects when no position is available. The caller applies the timeout. */
  getCurrentPosition(): Promise<Coordinates>;
}

export type PermissionName = 'microphone' | 'speechRecognition' | 'location';

/** Android reports a refused permission as `undetermined` until it is requested again. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Android has no speech recognition permission and reports it as `granted`. */
export interface PermissionManager {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<'granted' | 'denied'>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface UrlLauncher {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DeepLinkSource {
  /** Calls `listener` with the URL that launched the app, if any, then with every later one. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False in the background, and while a call or a system dialog covers the app. */
  isActive(): boolean;
  onChange(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announceText(text: string): void;
}

export interface Haptics {
  playTap(): void;
}

export interface DeviceLocale {
  /** Returns an ISO 3166-1 alpha-2 code. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A frosted background. It has no children and fills the bounds that `style` gives it. */
export interface BlurViewProps {
  colorScheme: 'light' | 'dark';
  style: StyleProp<ViewStyle>;
}

/** Everything that the app needs from outside. Each entry point passes its own set to `App`. */
export interface Services {
  api: ApiClient;
  transcriber: Transcriber;
  speechSynthesizer: SpeechSynthesizer;
  location: LocationProvider;
  permissions: PermissionManager;
  network: NetworkMonitor;
  urlLauncher: UrlLauncher;
  deepLinks: DeepLinkSource;
  lifecycle: AppLifecycle;
  screenReader: ScreenReader;
  haptics: Haptics;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  appVersion: string;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Null on Android, where frosted surfaces use a nearly opaque fill. */
  BlurView: ComponentType<BlurViewProps> | null;
}
