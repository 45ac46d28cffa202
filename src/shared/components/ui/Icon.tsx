import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useColors, type TextTone} from '../../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(({name, size = 22, tone = 'text'}: IconProps) => {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} />;
});
