export const MEDIA_TYPES = {jpg: 'image/jpeg', png: 'image/png', pdf: 'application/pdf'} as const;

export type MediaExtension = keyof typeof MEDIA_TYPES;

export const MEDIA_KEY = /^[0-9a-f]{64}\.(jpg|png|pdf)$/;

/** A key comes from the bytes, so a device knows it offline and a repeated upload is harmless. */
export const mediaKeyFor = (sha256: string, extension: MediaExtension) => `${sha256}.${extension}`;

export const mediaTypeOf = (key: string) => MEDIA_TYPES[key.slice(-3) as MediaExtension];
