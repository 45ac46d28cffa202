import {useEffect, useRef, useState} from 'react';
import type {DatePickerProps} from '../../../src/services/device';

export function DatePicker({
  title,
  value,
  min,
  max,
  confirmLabel,
  cancelLabel,
  onPick,
  onCancel,
}: DatePickerProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const [date, setDate] = useState(value);

  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="date-picker"
      aria-label={title}
      onClose={event => (event.currentTarget.returnValue ? onPick(date) : onCancel())}>
      <form method="dialog">
        <label>
          {title}
          <input
            type="date"
            required
            value={date}
            min={min}
            // Without a last date the browser takes years of six digits.
            max={max ?? '9999-12-31'}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <button type="button" onClick={() => dialog.current?.close()}>
          {cancelLabel}
        </button>
        <button type="submit" value="picked">
          {confirmLabel}
        </button>
      </form>
    </dialog>
  );
}
