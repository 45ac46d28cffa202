/** An address that an `<Image>` can show. It may not outlive the launch, so it is never stored. */
export type FileUri = string;

export interface KeptFile {
  /** Includes the folder, as `keep` took it. */
  name: string;
  size: number;
  /** Milliseconds since 1970, by the device's clock. */
  keptAt: number;
}

/** Kept files live in the documents folder under relative names such as `user/key.jpg`. */
export interface Files {
  /** Copies a file in, whole or not at all. It makes the folder and replaces a file of that name. */
  keep(uri: FileUri, name: string): Promise<void>;
  /** Null when no such file is kept. */
  locate(name: string): Promise<FileUri | null>;
  /** Empty when the folder is missing. */
  list(folder: string): Promise<KeptFile[]>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
  writeTemporary(data: string, encoding: 'base64' | 'utf8', extension: string): Promise<FileUri>;
  /** Deletes a temporary file, and does nothing when it is missing. */
  discardTemporary(uri: FileUri): Promise<void>;
  readBase64(uri: FileUri): Promise<string>;
  measure(uri: FileUri): Promise<{size: number; sha256: string}>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Aborting makes the transfer reject. */
  signal: AbortSignal;
  /** Called whenever bytes move, with the share done from 0 to 1 (0 when the size is unknown). */
  onProgress(fraction: number): void;
}

/** Any HTTP status resolves. A transfer rejects only when no reply came. */
export interface Transfers {
  /** POSTs the file as the multipart field `file`. */
  upload(
    request: TransferRequest & {uri: FileUri; fileName: string; mimeType: string},
  ): Promise<{status: number; body: string}>;
  /** Saves the reply's body, whatever its status, as a temporary file. */
  download(request: TransferRequest): Promise<{status: number; uri: FileUri}>;
}

export interface Sharing {
  /** Opens the share sheet. Cancelling it resolves too. */
  shareFile(file: {uri: FileUri; fileName: string; mimeType: string}): Promise<void>;
  /** Opens the share sheet with plain text. Also resolves on cancellation. */
  shareText(text: string): Promise<void>;
}
