import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, useContext} from 'react';
import {useColors, type TextTone} from '../../../theme';
import {MaxFontScaleContext} from './maxFontScale';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Follows the system font scale, so that it stays aligned with the text beside it. */
  inline?: boolean;
}

/** Hidden from screen readers, which read the adjacent text or the button's label. */
export const Icon = memo(({name, size = 22, tone = 'text', inline = false}: IconProps) => {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      allowFontScaling={inline}
      maxFontSizeMultiplier={maxFontScale}
    />
  );
});
