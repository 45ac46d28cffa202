import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card, IconBadge, Row, Stack, Text, type IconName} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {selectIsFirstLoad, useAppSelector} from '../../../store';
import type {Tone} from '../../../theme';

/** At a font scale of 1. Larger text raises it until each tile takes a row. */
const MIN_TILE_WIDTH = 120;

interface CountTileProps {
  route: 'Projects' | 'Reports' | 'Expenses' | 'Timesheets' | 'Cards';
  icon: IconName;
  tone: Tone;
  count: number;
  /** Takes a whole row, with the label between the icon and the count. */
  isFullWidth?: boolean;
}

export function CountTile({route, icon, tone, count, isFullWidth}: CountTileProps) {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  const {fontScale} = useWindowDimensions();
  const label = t(`tiles.${route}`);
  const labelText = <Text variant="label">{label}</Text>;

  return (
    <Card
      aria-label={t('tileLabel', {label, value: isFirstLoad ? t('common:loading') : count})}
      onPress={() => navigation.navigate(route, {counted: true})}
      style={
        isFullWidth ? styles.fullWidth : [styles.halfWidth, {minWidth: MIN_TILE_WIDTH * fontScale}]
      }>
      <Row gap={isFullWidth ? 'md' : 'none'} justify="space-between">
        <IconBadge icon={icon} tone={tone} />
        {isFullWidth && <Stack fill>{labelText}</Stack>}
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
          {isFirstLoad ? t('unknownCount') : count}
        </Text>
      </Row>
      {!isFullWidth && labelText}
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
  // iOS does not scale `lineHeight`, so a rounding error in it would shrink the font to 4 pt.
  count: {lineHeight: undefined},
});
