import {Radius, useTint, type Tone} from '../../../theme';
import {Stack} from './Stack';
import {Text} from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({name, tone = 'action', size = 44}: AvatarProps) {
  const tint = useTint(tone);
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={[tint, {width: size, height: size, borderRadius: Radius.full}]}>
      <Text variant={size < 60 ? 'strong' : 'title'} tone={tone} allowFontScaling={false}>
        {[first, others.pop()].join('').toUpperCase()}
      </Text>
    </Stack>
  );
}
