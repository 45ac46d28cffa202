import {StyleSheet} from 'react-native';
import {Spacing} from '../../../theme';
import {Button} from './Button';
import {Row} from './Stack';
import {Text} from './Text';
import type {Action} from './types';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({title, action}: SectionTitleProps) {
  return (
    <Row wrap gap="xs" justify="space-between" style={!action && styles.spaced}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {action && <Button variant="quiet" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: {marginTop: Spacing.sm},
});
