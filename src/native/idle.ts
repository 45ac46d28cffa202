// React Native installs this global in setUpTimers.js, but ships no type for it.
declare function requestIdleCallback(callback: () => void): unknown;

export function waitForIdle(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve()));
}
