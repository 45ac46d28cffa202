import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Radius, Spacing, themedStyles, useColors, type Tone} from '../../../theme';
import {formatMoment, joinFacts} from '../../utils';
import {Row, Stack} from './Stack';
import {Text} from './Text';

export interface TimelineEvent {
  key: string;
  what: string;
  who?: string;
  /** An ISO instant. */
  at: string;
  why?: string | null;
  tone?: Tone;
  /** Shown under the event, such as a button that opens what it left behind. */
  extra?: ReactNode;
}

interface TimelineProps {
  events: readonly TimelineEvent[];
}

export function Timeline({events}: TimelineProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="list">
      {events.map(({key, what, who, at, why, tone = 'neutral', extra}, index) => {
        const hasNext = index < events.length - 1;
        return (
          <Row key={key} role="listitem" align="stretch">
            <Stack gap="none" align="center">
              <View style={[styles.dot, {backgroundColor: colors[tone]}]} />
              {hasNext && <View style={styles.line} />}
            </Stack>
            <Stack fill gap="xs" style={hasNext && styles.spaced}>
              <View accessible>
                <Text variant="strong">{what}</Text>
                <Text variant="caption">{joinFacts(who, formatMoment(at))}</Text>
              </View>
              {!!why && <Text>{why}</Text>}
              {extra}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    dot: {width: 10, height: 10, marginVertical: 6, borderRadius: Radius.full},
    line: {flex: 1, width: 2, backgroundColor: colors.divider},
    spaced: {paddingBottom: Spacing.lg},
  }),
);
