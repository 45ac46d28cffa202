import {keyOf, type Subject} from './types';

/**
 * Which versions this device's own writes made. A form that stays open while its last save is
 * accepted has missed nobody's edit, so its next save must not look like a conflict.
 */
export function createOwnVersions() {
  const successors = new Map<string, number>();

  function latestFrom(key: string, version: number): number {
    const next = successors.get(`${key}@${version}`);
    return next !== undefined && next > version ? latestFrom(key, next) : version;
  }

  return {
    latestFrom,
    note: (sent: Subject, version: number) =>
      successors.set(`${keyOf(sent)}@${sent.record.version}`, version),
  };
}

export type OwnVersions = ReturnType<typeof createOwnVersions>;
