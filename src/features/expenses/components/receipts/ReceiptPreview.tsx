import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon, Stack} from '../../../../shared/components';
import {useAppNavigation} from '../../../../shared/navigation';
import {Radius, Spacing, themedStyles} from '../../../../theme';
import {useReceiptSource} from '../../hooks/useReceiptSource';
import {DownloadErrorCallout} from './DownloadErrorCallout';
import {PageControls} from './PageControls';
import {ReceiptImage} from './ReceiptImage';

interface ReceiptPreviewProps {
  /** At least one key. Remount the component when they change. */
  receiptKeys: string[];
  height: number;
}

/** One receipt at a time, large enough to read. Pressing it opens the viewer. */
export function ReceiptPreview({receiptKeys, height}: ReceiptPreviewProps) {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const source = useReceiptSource(receiptKeys[index]!);
  const position = {number: index + 1, total: receiptKeys.length};
  return (
    <Stack>
      <View style={[styles.frame, {height}]}>
        <Pressable
          role="button"
          aria-label={t('receipts.open', position)}
          onPress={() => navigation.navigate('ReceiptViewer', {receiptKeys, initialIndex: index})}
          style={({pressed}) => [styles.button, pressed && styles.pressed]}>
          <ReceiptImage source={source} label={t('receipts.position', position)} />
          <View style={styles.zoomIcon}>
            <Icon name="magnify-plus-outline" size={24} tone="onHeader" />
          </View>
        </Pressable>
        <View style={styles.pageControls}>
          <PageControls index={index} pageCount={receiptKeys.length} onChange={setIndex} />
        </View>
      </View>
      <DownloadErrorCallout source={source} />
    </Stack>
  );
}

const useStyles = themedStyles(colors => {
  const corner = {position: 'absolute', bottom: 0, backgroundColor: colors.stage} as const;
  return StyleSheet.create({
    frame: {overflow: 'hidden', borderRadius: Radius.card, backgroundColor: colors.stage},
    button: {flex: 1},
    pressed: {opacity: 0.8},
    zoomIcon: {...corner, right: 0, padding: Spacing.md, borderTopLeftRadius: Radius.card},
    pageControls: {...corner, left: 0, borderTopRightRadius: Radius.card},
  });
});
