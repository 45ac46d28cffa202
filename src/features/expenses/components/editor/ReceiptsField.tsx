import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Callout,
  FieldFrame,
  Stack,
  useDialogs,
  useField,
} from '../../../../shared/components';
import {useRunAction} from '../../../../shared/hooks/useRunAction';
import type {ExpenseForm} from '../../formValues';
import type {ReceiptCameraState} from '../../hooks/useReceiptCamera';
import type {Receipts} from '../../hooks/useReceipts';
import {ReceiptTiles} from './ReceiptTiles';

interface ReceiptsFieldProps {
  control: ExpenseForm['control'];
  receipts: Receipts;
  camera: ReceiptCameraState;
  isRequired: boolean;
}

function CameraAccessCallout({camera}: Pick<ReceiptsFieldProps, 'camera'>) {
  const {t} = useTranslation('expenses');
  const runAction = useRunAction();
  const {status} = camera;
  if (status !== 'denied' && status !== 'unavailable') {
    return null;
  }
  return (
    <Callout
      announce
      tone="waiting"
      icon="camera-off-outline"
      text={t(`camera.${status}`)}
      action={{label: t('camera.openSettings'), onPress: () => runAction(camera.openSettings)}}
    />
  );
}

export function ReceiptsField({control, receipts, camera, isRequired}: ReceiptsFieldProps) {
  const {t} = useTranslation('expenses');
  const dialogs = useDialogs();
  const {frame} = useField({control, name: 'receiptKeys'});
  const {receiptKeys, isFull, isProcessing, errorText} = receipts;

  // The app may hold the only copy of the photo, and the paper may be gone.
  async function confirmRemoval(receiptKey: string) {
    const isConfirmed = await dialogs.confirm({
      title: t('receipts.removeTitle'),
      confirmLabel: t('receipts.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      receipts.removeReceipt(receiptKey);
    }
  }

  return (
    <FieldFrame
      ref={frame.ref}
      label={t('field.receiptKeys')}
      optional={!isRequired}
      hint={isFull ? t('receipts.limitReached') : undefined}
      error={isRequired ? frame.error : undefined}>
      <Stack>
        {receiptKeys.length > 0 && (
          <ReceiptTiles receiptKeys={receiptKeys} tileWidth={80} onRemove={confirmRemoval} />
        )}
        {!isFull && (
          <ButtonRow>
            <Button
              variant="outline"
              icon="camera-outline"
              label={t('receipts.add')}
              disabled={isProcessing}
              onPress={camera.openCamera}
            />
            <Button
              variant="outline"
              icon="image-outline"
              label={t('receipts.library')}
              busy={isProcessing}
              onPress={receipts.pickPhotos}
            />
          </ButtonRow>
        )}
        <CameraAccessCallout camera={camera} />
        {!!errorText && <Callout tone="refused" icon="image-off-outline" text={errorText} />}
      </Stack>
    </FieldFrame>
  );
}
