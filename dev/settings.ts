import path from 'node:path';
import {config} from 'dotenv';

export const ROOT = path.resolve(__dirname, '..');

config({path: path.join(ROOT, '.env'), quiet: true});

/** A setting from the environment or `.env`. An empty one counts as not set. */
export function setting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

/** Something to put right on this machine. The message says how, so a stack would only bury it. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}
