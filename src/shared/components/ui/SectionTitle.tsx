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
    <Row
      wrap
      gap="xs"
      justify="space-between"
      style={action ? styles.withAction : styles.withoutAction}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {action && <Button variant="quiet" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Offsets the button's padding, so that its label lines up with the cards' edge.
  withAction: {marginRight: -Spacing.md},
  withoutAction: {marginTop: Spacing.sm},
});
