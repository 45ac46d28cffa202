import type {Device} from '../device';

// Android cannot read back a value near 2 MB. At three bytes a character this stays under 1 MB.
const PART_LENGTH = 200_000;
const PARTS_PREFIX = 'parts:';

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive the trip through UTF-8.
    const end =
      start + PART_LENGTH + Number(/[\udc00-\udfff]/.test(text.charAt(start + PART_LENGTH)));
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Stores JSON of any size. A long value is written as new parts before its key refers to them, so
 * an interrupted write leaves the previous value intact.
 */
export function createJsonStorage({storage, crypto}: Device) {
  const keysWithParts = new Set<string>();

  async function removeOldParts(key: string, liveParts: string[]) {
    const parts = (await storage.getAllKeys()).filter(other => other.startsWith(`${key}#`));
    for (const part of parts.filter(other => !liveParts.includes(other))) {
      await storage.removeItem(part);
    }
  }

  return {
    async getItem(key: string): Promise<unknown> {
      const head = await storage.getItem(key);
      if (!head?.startsWith(PARTS_PREFIX)) {
        return JSON.parse(head ?? 'null');
      }
      keysWithParts.add(key);
      const partKeys: string[] = JSON.parse(head.slice(PARTS_PREFIX.length));
      const parts = await Promise.all(partKeys.map(part => storage.getItem(part)));
      if (parts.includes(null)) {
        throw new Error(`A part of ${key} is missing.`);
      }
      return JSON.parse(parts.join(''));
    },

    async setItem(key: string, value: unknown): Promise<void> {
      const json = JSON.stringify(value);
      const partKeys: string[] = [];
      try {
        for (const part of json.length > PART_LENGTH ? split(json) : []) {
          const partKey = `${key}#${crypto.randomId()}`;
          keysWithParts.add(key);
          partKeys.push(partKey);
          await storage.setItem(partKey, part);
        }
      } catch (error) {
        // Otherwise each failed write would use up more of a storage that is already full.
        await Promise.allSettled(partKeys.map(partKey => storage.removeItem(partKey)));
        throw error;
      }
      await storage.setItem(key, partKeys.length ? PARTS_PREFIX + JSON.stringify(partKeys) : json);
      if (keysWithParts.has(key)) {
        // `value` is already stored, and the next write retries this after a failure.
        await removeOldParts(key, partKeys).catch(() => {});
      }
    },

    removeItem: (key: string) => storage.removeItem(key),
  };
}

export const isPartKey = (key: string) => key.includes('#');
