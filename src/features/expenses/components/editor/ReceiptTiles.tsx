import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon, Row} from '../../../../shared/components';
import {useAppNavigation} from '../../../../shared/navigation';
import {Radius, Size, Spacing, themedStyles} from '../../../../theme';
import {ReceiptThumbnail} from '../receipts/ReceiptThumbnail';

interface ReceiptTilesProps {
  receiptKeys: string[];
  tileWidth: number;
  onRemove?(receiptKey: string): void;
}

/** Thumbnails that open the viewer. */
export function ReceiptTiles({receiptKeys, tileWidth, onRemove}: ReceiptTilesProps) {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Row wrap gap={onRemove ? 'none' : 'sm'}>
      {receiptKeys.map((receiptKey, index) => (
        <View key={receiptKey} style={onRemove && styles.removableTile}>
          <Pressable
            role="button"
            aria-label={t('receipts.open', {number: index + 1})}
            onPress={() => navigation.navigate('ReceiptViewer', {receiptKeys, initialIndex: index})}
            style={({pressed}) => pressed && styles.pressed}>
            <ReceiptThumbnail receiptKey={receiptKey} width={tileWidth} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t('receipts.remove', {number: index + 1})}
              onPress={() => onRemove(receiptKey)}
              style={({pressed}) => [styles.removeButton, pressed && styles.pressed]}>
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} tone="onInverse" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    // The padding keeps the remove button inside its parent, where Android delivers touches.
    removableTile: {paddingTop: Spacing.lg, paddingRight: Spacing.lg},
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: Size.touch,
      height: Size.touch,
      alignItems: 'center',
      justifyContent: 'center',
    },
    removeBadge: {
      padding: Spacing.xs,
      borderWidth: 2,
      borderColor: colors.page,
      borderRadius: Radius.full,
      backgroundColor: colors.inverse,
    },
    pressed: {opacity: 0.6},
  }),
);
