export const SESSION_KEY = 'session';

/** Everything under it can be pulled again, and goes at sign-out. */
export const CACHE_ROOT = 'cache/';

export const cacheKey = (userId: string) => `${CACHE_ROOT}${userId}`;
export const outboxKey = (userId: string) => `outbox/${userId}`;
export const formsKey = (userId: string) => `forms/${userId}`;
export const getMediaDirectory = (userId: string) => `media/${userId}`;
