/** What a person would change on the phone itself. The dev page and the app's frame share them. */
export type Switch = 'offline' | 'cameraDenied';

export const SPARE_PHONE = 'spare';

export function phoneInAddress(): string {
  return new URLSearchParams(window.location.search).get('phone') ?? SPARE_PHONE;
}

export const switchKey = (phone: string, name: Switch) => `leadline/${phone}/${name}`;

export function isSwitchedOn(phone: string, name: Switch): boolean {
  return localStorage.getItem(switchKey(phone, name)) === 'true';
}

export function setSwitch(phone: string, name: Switch, isOn: boolean): void {
  localStorage.setItem(switchKey(phone, name), String(isOn));
  // The browser tells only the other frames.
  window.dispatchEvent(new Event('storage'));
}

export function watchSwitches(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
