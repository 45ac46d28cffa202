import {NavigationContext} from '@react-navigation/native';
import {memo, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Spacing} from '../../../theme';
import {preventBreaksInFacts} from '../../utils/text';
import {IconButton} from '../ui/IconButton';
import {Row, Stack} from '../ui/Stack';
import {Text} from '../ui/Text';
import {useIsTab} from './useIsTab';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A tab's `root` has a large title, a `pushed` screen a back arrow, and a `modal` one a cross. */
  variant?: 'root' | 'pushed' | 'modal';
  headerAction?: ReactNode;
}

export const ScreenHeader = memo(
  ({title, subtitle, variant: requestedVariant, headerAction}: ScreenHeaderProps) => {
    const {t} = useTranslation();
    const navigation = useContext(NavigationContext);
    const isTab = useIsTab();
    const variant = requestedVariant ?? (isTab ? 'root' : 'pushed');
    return (
      <Row gap="xs" style={styles.header}>
        {variant !== 'root' && (
          <View style={styles.back}>
            <IconButton
              icon={variant === 'modal' ? 'close' : 'arrow-left'}
              label={t(variant === 'modal' ? 'close' : 'back')}
              onPress={() => navigation?.goBack()}
            />
          </View>
        )}
        <Stack fill gap="none">
          <Text variant={variant === 'root' ? 'title' : 'heading'} level={1} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={2}>
              {preventBreaksInFacts(subtitle)}
            </Text>
          )}
        </Stack>
        {headerAction}
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  header: {minHeight: 72, paddingVertical: Spacing.sm},
  back: {marginLeft: -Spacing.md},
});
