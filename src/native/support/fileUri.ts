import type {FileUri} from '../../services/device';

// Some libraries speak in bare paths and some in `file://` addresses. The app sees only addresses.
const SCHEME = 'file://';

export function toPath(uri: FileUri): string {
  return uri.startsWith(SCHEME) ? decodeURIComponent(uri.slice(SCHEME.length)) : uri;
}

export function toUri(path: string): FileUri {
  return SCHEME + toPath(path).split('/').map(encodeURIComponent).join('/');
}
