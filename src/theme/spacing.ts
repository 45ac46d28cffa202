export const Spacing = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const Radius = {bar: 3, control: 10, card: 12, dialog: 16, full: 999};

export const Size = {
  touch: 48,
  dialog: 420,
  readable: 720,
  /** From this window width the tabs become a side rail. */
  wide: 900,
};
