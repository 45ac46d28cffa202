@import '../browser/screen.css';

:root {
  --navy: #0b2f4a;
  --mist: #b9d3e0;
  --accent: #5fd0e0;
  font:
    14px Inter-Regular,
    sans-serif;
}

aside {
  display: flex;
  flex: 0 0 280px;
  flex-direction: column;
  gap: 24px;
  padding: 24px 12px;
  overflow-y: auto;
  background: var(--navy);
  color: white;
}

header {
  padding-left: 60px;
  background: url('../../src/assets/mark.svg') 10px center / 40px no-repeat;

  h1 {
    margin: 0;
    font: 20px Inter-Bold;
  }

  p {
    margin: 2px 0 0;
    color: var(--mist);
    font-size: 13px;
  }
}

fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 12px 8px;
  color: var(--mist);
  font: 12px Inter-SemiBold;
}

label {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 40px;
  padding: 0 12px;
  border-radius: 10px;
  font-family: Inter-Medium;
  cursor: pointer;

  &:hover {
    background: rgb(255 255 255 / 6%);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }
}

input {
  margin: 0;
  outline: 0;
  appearance: none;
  cursor: inherit;
}

.phone {
  &:has(:checked) {
    background: rgb(255 255 255 / 12%);
  }

  input {
    width: 14px;
    height: 14px;
    border: 1.5px solid var(--mist);
    border-radius: 50%;

    &:checked {
      border: 4px solid var(--accent);
    }
  }

  small {
    margin-left: auto;
    color: var(--mist);
    font: 12px Inter-Regular;
  }
}

.toggle input {
  width: 38px;
  height: 22px;
  margin-left: auto;
  border-radius: 11px;
  background: radial-gradient(circle, white 8px, transparent 9px) left / 22px no-repeat #5d7a90;
  transition: background 120ms;

  &:checked {
    background-color: #1b9db3;
    background-position: right;
  }
}

footer {
  display: grid;
  gap: 4px;
  margin-top: auto;
  padding: 0 12px;
  color: var(--mist);

  code {
    font-size: 12px;
    user-select: all;
  }
}

main {
  display: grid;
  flex: 1;
  place-items: center;
  background: #dbe3e9;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    background: white;
  }

  &[data-full-width='false'] iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #14222d;
    border-radius: 28px;
    box-shadow: 0 20px 48px rgb(11 47 74 / 28%);
  }
}
