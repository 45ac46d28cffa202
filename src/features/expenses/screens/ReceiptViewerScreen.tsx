import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column, IconButton, Row, Screen} from '../../../shared/components';
import {useAppNavigation, useParams} from '../../../shared/navigation';
import {Spacing, themedStyles} from '../../../theme';
import {DownloadErrorCallout} from '../components/receipts/DownloadErrorCallout';
import {PageControls} from '../components/receipts/PageControls';
import {ReceiptImage} from '../components/receipts/ReceiptImage';
import {useReceiptSource} from '../hooks/useReceiptSource';
import {useZoom} from '../hooks/useZoom';
import {MAX_SCALE} from '../zoom';

const ZOOM_STEP = 2;

export function ReceiptViewerScreen() {
  const {t} = useTranslation('expenses');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {receiptKeys, initialIndex} = useParams<'ReceiptViewer'>();
  const [index, setIndex] = useState(initialIndex);
  const source = useReceiptSource(receiptKeys[index]!);
  const zoom = useZoom(pageOffset => showPage(index + pageOffset));
  const {scale, x, y} = zoom.transform;
  const title = t('receipts.position', {number: index + 1, total: receiptKeys.length});

  // The iOS back swipe would take over horizontal drags and page swipes.
  useLayoutEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  function showPage(pageIndex: number) {
    if (pageIndex >= 0 && pageIndex < receiptKeys.length) {
      setIndex(pageIndex);
      zoom.resetZoom();
    }
  }

  const footer = (
    <View style={[styles.footer, {paddingBottom: bottom + Spacing.sm}]}>
      <Column gap="sm">
        <DownloadErrorCallout source={source} />
        <Row justify="space-between">
          <IconButton
            icon="magnify-minus-outline"
            tone="onHeader"
            label={t('receipts.zoomOut')}
            disabled={scale === 1}
            onPress={() => zoom.multiplyScale(1 / ZOOM_STEP)}
          />
          <PageControls index={index} pageCount={receiptKeys.length} onChange={showPage} />
          <IconButton
            icon="magnify-plus-outline"
            tone="onHeader"
            label={t('receipts.zoomIn')}
            disabled={scale === MAX_SCALE}
            onPress={() => zoom.multiplyScale(ZOOM_STEP)}
          />
        </Row>
      </Column>
    </View>
  );

  return (
    <Screen hideBanner variant="modal" title={title} body="fixed" footer={footer}>
      <View {...zoom.viewportProps} style={styles.viewport}>
        <View style={[styles.content, {transform: [{translateX: x}, {translateY: y}, {scale}]}]}>
          <ReceiptImage source={source} label={title} onMeasure={zoom.setImageSize} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.stage},
    content: {flex: 1, pointerEvents: 'none'},
    footer: {paddingTop: Spacing.sm, backgroundColor: colors.stage},
  }),
);
