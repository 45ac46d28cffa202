import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Radius, Spacing, themedStyles, Typography, useColors, type Tone} from '../../../theme';
import {formatMoment, joinFacts, preventBreaksInFacts} from '../../utils';
import {Row, Stack} from './Stack';
import {Text} from './Text';

const DOT_SIZE = 10;

export interface TimelineEvent {
  key: string;
  title: string;
  author?: string;
  /** An ISO instant. */
  at: string;
  detail?: string | null;
  tone?: Tone;
}

interface TimelineProps {
  events: readonly TimelineEvent[];
}

export function Timeline({events}: TimelineProps) {
  const styles = useStyles();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const dotMargin = (Typography.strong.lineHeight * fontScale - DOT_SIZE) / 2;
  return (
    <View role="list">
      {events.map(({key, title, author, at, detail, tone = 'neutral'}, index) => {
        const hasNext = index < events.length - 1;
        return (
          <Row key={key} role="listitem" align="stretch">
            <Stack gap="none" align="center">
              <View
                style={[styles.dot, {marginVertical: dotMargin, backgroundColor: colors[tone]}]}
              />
              {hasNext && <View style={styles.line} />}
            </Stack>
            <Stack fill gap="xs" style={hasNext && styles.spaced}>
              <View accessible>
                <Text variant="strong">{title}</Text>
                <Text variant="caption">
                  {preventBreaksInFacts(joinFacts(author, formatMoment(at)))}
                </Text>
              </View>
              {!!detail && <Text>{detail}</Text>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: Radius.full},
    line: {flex: 1, width: 2, backgroundColor: colors.divider},
    spaced: {paddingBottom: Spacing.lg},
  }),
);
