const light = {
  header: '#0B2F4A',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9D3E0',

  page: '#F4F7F9',
  card: '#FFFFFF',
  pressed: '#E8EDF1',
  divider: '#D8E0E6',
  inputBorder: '#7C8B97',
  text: '#14222D',
  secondary: '#52616D',
  inverse: '#0B2F4A',
  onInverse: '#FFFFFF',

  action: '#0A6A7C',
  actionTint: '#E0F2F5',
  onAction: '#FFFFFF',
  neutral: '#44525D',
  neutralTint: '#E8EDF1',
  info: '#174E8C',
  infoTint: '#E1EDFB',
  waiting: '#7A4A00',
  waitingTint: '#FFF1D1',
  done: '#14613A',
  doneTint: '#DDF4E6',
  refused: '#A3231B',
  refusedTint: '#FDE7E5',

  /** Behind photos and the camera. */
  stage: '#22323F',
  backdrop: '#02090F',
  /** Signatures are printed, so they are dark on white by night too. */
  paper: '#FFFFFF',
  ink: '#0B2F4A',
};

export type Colors = typeof light;

/** A bridge at night: deep blue-black grounds and no pure white text. */
const dark: Colors = {
  ...light,
  header: '#0C2A41',
  onHeader: '#EDF4F8',
  onHeaderSecondary: '#A5C2D2',

  page: '#08131C',
  card: '#12222F',
  pressed: '#1D3140',
  divider: '#273B4A',
  inputBorder: '#6C8292',
  text: '#E4EDF3',
  secondary: '#9FB2C0',
  inverse: '#CFE1EB',
  onInverse: '#08131C',

  action: '#5BC4D4',
  actionTint: '#103843',
  onAction: '#04222A',
  neutral: '#B9C8D3',
  neutralTint: '#233543',
  info: '#9CC6F7',
  infoTint: '#163353',
  waiting: '#F2C673',
  waitingTint: '#3A2D10',
  done: '#86D9AA',
  doneTint: '#123828',
  refused: '#FFA69D',
  refusedTint: '#451E1D',

  stage: '#030A10',
};

export const Palettes = {light, dark};

/** A meaning, with a colour for words and a tint to lay them on. */
export type Tone = 'action' | 'neutral' | 'info' | 'waiting' | 'done' | 'refused';

/** The colours that text and icons may take. */
export type TextTone =
  Tone | 'text' | 'secondary' | 'onAction' | 'onHeader' | 'onHeaderSecondary' | 'onInverse' | 'ink';
