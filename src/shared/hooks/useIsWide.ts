import {useWindowDimensions} from 'react-native';
import {Size} from '../../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= Size.wide;
}
