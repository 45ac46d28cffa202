import type {ComponentType} from 'react';
import type {Pdf, SignatureCanvasProps} from './documents';
import type {Files, Sharing, Transfers} from './files';
import type {Camera, Photos} from './photos';
import type {Keychain, KeyValueStorage} from './storage';

export type * from './documents';
export type * from './files';
export type * from './photos';
export type * from './storage';

export interface Crypto {
  /** Lower-case hex of the text's UTF-8 bytes. */
  sha256(text: string): string;
  /** A UUID. */
  randomId(): string;
}

export interface Network {
  /** The API's address, with no slash at the end. */
  serverUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Reports the present state soon after subscribing, then each change. Returns the unsubscriber. */
  watch(listener: (isConnected: boolean) => void): () => void;
}

/** Mounted while a date is being chosen. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  min?: string;
  max?: string;
  confirmLabel: string;
  cancelLabel: string;
  onPick(date: string): void;
  onCancel(): void;
}

/** The platform services that the app uses. The entry point injects an implementation. */
export interface Device {
  storage: KeyValueStorage;
  keychain: Keychain;
  crypto: Crypto;
  network: Network;
  files: Files;
  transfers: Transfers;
  sharing: Sharing;
  camera: Camera;
  photos: Photos;
  pdf: Pdf;
  /** Resolves once pending renders and input have been handled. */
  waitForIdle(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  SignatureCanvas: ComponentType<SignatureCanvasProps>;
}
