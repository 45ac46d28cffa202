import {Image} from 'react-native';

interface MarkProps {
  size?: number;
}

/** The sounding lead. It is white, so it belongs on the header colour. */
export function Mark({size = 32}: MarkProps) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/mark.png')}
      style={{width: size, height: size}}
    />
  );
}
