import {memo} from 'react';
import {Radius, useTint, type Tone} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Stack} from './Stack';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconBadge = memo(({icon, tone = 'action', size = 44}: IconBadgeProps) => {
  const tint = useTint(tone);
  return (
    <Stack
      align="center"
      justify="center"
      style={[tint, {width: size, height: size, borderRadius: Radius.control}]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </Stack>
  );
});
