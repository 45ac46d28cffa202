import {useState, useSyncExternalStore} from 'react';
import {
  isSwitchedOn,
  phoneInAddress,
  setSwitch,
  watchSwitches,
  type Switch,
} from '../browser/switches';
import logins from '../logins.json';
import {autofill} from './autofill';
import {PhoneList} from './PhoneList';
import {Toggle} from './Toggle';

function useSwitch(phone: string, name: Switch) {
  return {
    isOn: useSyncExternalStore(watchSwitches, () => isSwitchedOn(phone, name)),
    onChange: (isOn: boolean) => setSwitch(phone, name, isOn),
  };
}

export function DevPage() {
  const [phone, setPhone] = useState(phoneInAddress);
  const [isFullWidth, setFullWidth] = useState(false);
  const offline = useSwitch(phone, 'offline');
  const cameraDenied = useSwitch(phone, 'cameraDenied');
  const login = logins.find(({email}) => email === phone);

  function pickUp(next: string) {
    window.history.replaceState(null, '', `?phone=${next}`);
    setPhone(next);
  }

  return (
    <>
      <aside aria-label="Development controls">
        <header>
          <h1>Leadline</h1>
          <p>The phone app, in a browser</p>
        </header>
        <PhoneList phone={phone} onPick={pickUp} />
        <fieldset>
          <legend>This phone</legend>
          <Toggle label="Offline" {...offline} />
          <Toggle label="Camera denied" {...cameraDenied} />
          <Toggle label="Full width" isOn={isFullWidth} onChange={setFullWidth} />
        </fieldset>
        {login && (
          <footer>
            <code>{login.email}</code>
            <code>{login.password}</code>
          </footer>
        )}
      </aside>
      <main data-full-width={isFullWidth}>
        <iframe
          key={phone}
          title="Leadline app"
          src={`/app?${new URLSearchParams({phone})}`}
          onLoad={event => login && autofill(event.currentTarget.contentDocument!, login)}
        />
      </main>
    </>
  );
}
