import {app} from '../../src/shared/i18n/en/app';
import {SPARE_PHONE} from '../browser/switches';
import logins from '../logins.json';

const ROLE_NAMES: Record<string, string> = app.roles;

const PHONES = [
  ...logins.map(({email, name, role}) => ({id: email, name, detail: ROLE_NAMES[role]})),
  {id: SPARE_PHONE, name: 'Spare phone', detail: 'Sign in by hand'},
];

interface PhoneListProps {
  phone: string;
  onPick(phone: string): void;
}

export function PhoneList({phone, onPick}: PhoneListProps) {
  return (
    <fieldset>
      <legend>Whose phone</legend>
      {PHONES.map(({id, name, detail}) => (
        <label key={id} className="phone">
          <input type="radio" name="phone" checked={id === phone} onChange={() => onPick(id)} />
          {name} <small>{detail}</small>
        </label>
      ))}
    </fieldset>
  );
}
