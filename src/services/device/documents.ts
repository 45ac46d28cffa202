import type {ComponentType, Ref} from 'react';
import type {FileUri} from './files';

export interface Drawing {
  /** A transparent PNG trimmed to the ink, without a `data:` prefix. */
  pngBase64: string;
  /** In the canvas's own points, so that a dot can be told from initials. */
  strokes: {x: number; y: number}[][];
}

export interface SignatureCanvasHandle {
  clear(): void;
  /** Null when nothing is drawn. */
  read(): Promise<Drawing | null>;
}

/** A transparent drawing surface. Resizing would crop the ink, so the props stay as first given. */
export interface SignatureCanvasProps {
  ref: Ref<SignatureCanvasHandle>;
  width: number;
  height: number;
  inkColor: string;
  onStrokeStart?(): void;
  onStrokeEnd?(): void;
}

export interface PdfViewerProps {
  uri: FileUri;
  accessibilityLabel: string;
  onError(error: Error): void;
}

export interface Pdf {
  /** Prints HTML on A4 with no margins, as a temporary file. Calls may overlap. */
  render(html: string): Promise<{uri: FileUri; pageCount: number}>;
  /** Fills its parent with the scrolling pages. */
  Viewer: ComponentType<PdfViewerProps>;
}
