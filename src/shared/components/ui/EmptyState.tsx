import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Size, Spacing, useColors, type Tone} from '../../../theme';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Stack} from './Stack';
import {Text} from './Text';
import type {Action} from './types';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  text?: string;
  action?: Action;
}

export function EmptyState({icon, tone, title, text, action}: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        {!!text && (
          <Text tone="secondary" align="center">
            {text}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

interface LoadingStateProps {
  text?: string;
}

export function LoadingState({text}: LoadingStateProps) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Stack role="status" align="center" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text tone="secondary" align="center">
        {text ?? t('loading')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: Size.dialog,
    alignSelf: 'center',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xxxl,
  },
  words: {alignSelf: 'stretch'},
});
