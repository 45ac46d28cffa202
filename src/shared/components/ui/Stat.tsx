import {memo} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

interface StatProps {
  label: string;
  value: string;
  large?: boolean;
}

/** A labelled number, such as a total. */
export const Stat = memo(({label, value, large}: StatProps) => {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant={large ? 'title' : 'heading'}>{value}</Text>
    </View>
  );
});
