import {Palettes} from './colors';

const {text, secondary, header, divider, inputBorder, refused} = Palettes.light;

/** Paper is white whatever the phone's theme. */
export const PrintColors = {
  text,
  secondary,
  rule: header,
  hairline: divider,
  box: inputBorder,
  watermark: refused,
};
