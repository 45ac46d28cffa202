import {Limits} from '@leadline/domain';
import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ViewfinderHandle} from '../../../../services/device';
import {
  Button,
  Callout,
  Column,
  IconButton,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../../shared/components';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {useDevice} from '../../../../shared/hooks/useDevice';
import {Spacing, themedStyles} from '../../../../theme';
import {useIsForeground} from '../../hooks/useIsForeground';
import type {Receipts} from '../../hooks/useReceipts';
import {ReceiptTiles} from './ReceiptTiles';
import {ShutterButton} from './ShutterButton';

interface ReceiptCameraProps {
  receipts: Receipts;
  onClose(): void;
  onError(): void;
}

/** Rendered by the editor in place of its form, so each photo is stored with the form at once. */
export function ReceiptCamera({receipts, onClose, onError}: ReceiptCameraProps) {
  const {t} = useTranslation(['expenses', 'common']);
  const {Viewfinder} = useDevice().camera;
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const viewfinder = useRef<ViewfinderHandle>(null);
  // Undefined until the camera has started.
  const [capabilities, setCapabilities] = useState<{hasTorch: boolean}>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {receiptKeys, isFull, isProcessing, errorText} = receipts;
  const [initialCount] = useState(receiptKeys.length);
  const lastCapturedKey = receiptKeys.slice(initialCount).at(-1);
  const countText = t('camera.count', {count: receiptKeys.length, limit: Limits.receipts});

  usePreventRemove(true, onClose);
  useAnnouncement(countText);

  const capturePhotos = async () =>
    viewfinder.current ? [await viewfinder.current.capture()] : [];

  const header = (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" tone="onHeader" label={t('common:close')} onPress={onClose} />
      <Stack fill gap="none">
        <Text variant="heading" level={1} tone="onHeader">
          {t('camera.title')}
        </Text>
        <Text variant="caption" tone="onHeaderSecondary">
          {countText}
        </Text>
      </Stack>
      {capabilities?.hasTorch && (
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          tone="onHeader"
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </Row>
  );

  const footer = (
    <View style={[styles.footer, {paddingBottom: bottom + Spacing.lg}]}>
      <Column>
        <Stack align="center" justify="center" style={styles.tiles}>
          {receiptKeys.length > 0 ? (
            <ReceiptTiles receiptKeys={receiptKeys} tileWidth={48} />
          ) : (
            <Text variant="caption" tone="onHeaderSecondary" align="center">
              {t('camera.hint')}
            </Text>
          )}
        </Stack>
        <Row>
          <Stack fill align="flex-start">
            {!!lastCapturedKey && (
              <Button
                variant="outline"
                label={t('camera.retake')}
                disabled={isProcessing}
                // Returning a promise makes the button ignore a double tap, which would remove two.
                onPress={async () => receipts.removeReceipt(lastCapturedKey)}
              />
            )}
          </Stack>
          <ShutterButton
            disabled={!capabilities || isFull}
            onPress={() => receipts.addPhotos(capturePhotos)}
          />
          <Stack fill align="flex-end">
            {!!lastCapturedKey && (
              <Button label={t('common:done')} disabled={isProcessing} onPress={onClose} />
            )}
          </Stack>
        </Row>
      </Column>
    </View>
  );

  return (
    <Screen hideBanner body="fixed" header={header} footer={footer}>
      <View style={styles.preview}>
        <Viewfinder
          ref={viewfinder}
          isActive={isForeground}
          isTorchOn={isTorchOn}
          onReady={setCapabilities}
          onError={onError}
        />
        <Column style={styles.overlay}>
          {!!errorText && <Callout tone="refused" icon="alert-circle-outline" text={errorText} />}
        </Column>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    header: {minHeight: 72, marginHorizontal: -Spacing.md},
    preview: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.stage},
    overlay: {paddingBottom: Spacing.md},
    tiles: {minHeight: 56},
    footer: {paddingTop: Spacing.md, backgroundColor: colors.header},
  }),
);
