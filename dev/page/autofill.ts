import {EMAIL_FIELD, PASSWORD_FIELD} from '../browser/signInForm';

function fill(field: HTMLInputElement, text: string) {
  // Through the element's own setter, since React ignores a change that it saw being assigned.
  Reflect.set(HTMLInputElement.prototype, 'value', text, field);
  field.dispatchEvent(new Event('input', {bubbles: true}));
}

/**
 * Signs in as a password manager would, if the app opens on its sign-in form. It stands back at
 * the first touch, so that signing out by hand stays signed out.
 */
export function autofill(screen: Document, login: {email: string; password: string}): void {
  const observer = new MutationObserver(signIn);

  function signIn() {
    const email = screen.querySelector<HTMLInputElement>(EMAIL_FIELD);
    const password = screen.querySelector<HTMLInputElement>(PASSWORD_FIELD);
    if (email && password) {
      observer.disconnect();
      fill(email, login.email);
      fill(password, login.password);
      password.dispatchEvent(new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}));
    }
  }

  observer.observe(screen, {childList: true, subtree: true});
  screen.addEventListener('pointerdown', () => observer.disconnect(), {capture: true});
  screen.addEventListener('keydown', () => observer.disconnect(), {capture: true});
  signIn();
}
