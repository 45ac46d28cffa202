import type {ComponentType, Ref} from 'react';
import type {FileUri} from './files';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ViewfinderHandle {
  /** Takes a photo as a temporary file. Call it only after `onReady`. */
  capture(): Promise<FileUri>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(abilities: {hasTorch: boolean}): void;
  onError(error: Error): void;
}

export interface Camera {
  /** Prompts when the user has not yet decided. */
  requestAccess(): Promise<CameraAccess>;
  openSettings(): Promise<void>;
  /** Fills its parent with the back camera's picture, and draws no controls. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Photos {
  /** Opens the photo library for at most `limit` photos. Empty when cancelled. */
  pick(limit: number): Promise<FileUri[]>;
  /**
   * Makes an upright temporary JPEG without metadata, never larger than the original.
   * `quality` runs from 0 to 1. Rejects when the photo cannot be decoded.
   */
  resize(uri: FileUri, options: {maxEdge: number; quality: number}): Promise<FileUri>;
}
