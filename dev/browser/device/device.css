.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.pdf-viewer {
  flex: 1 1 0;
  min-height: 0;
  padding: 12px 12px 0;
  overflow: auto;
  user-select: none;

  canvas {
    display: block;
    width: min(100%, 794px);
    margin: 0 auto 12px;
    box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  }

  &[data-zoomed='true'] canvas {
    width: min(250%, 1190px);
  }
}

.date-picker {
  box-sizing: border-box;
  width: 320px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  color: #14222d;
  font: 17px Inter-SemiBold;
  pointer-events: auto;

  &::backdrop {
    background: rgb(20 34 45 / 55%);
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 20px 12px;
  }

  label {
    display: grid;
    grid-column: span 2;
    gap: 12px;
  }

  input,
  button {
    box-sizing: border-box;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #0a6a7c;
    border-radius: 10px;
    background: white;
  }

  input {
    border-color: #7c8b97;
    color: inherit;
    font: 17px Inter-Regular;
  }

  button {
    color: #0a6a7c;
    font: 15px Inter-SemiBold;
    cursor: pointer;
  }

  button[type='submit'] {
    background: #0a6a7c;
    color: white;
  }
}
