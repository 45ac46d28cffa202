import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../../shared/components';
import {useMediaUri} from '../../../../shared/hooks/useMediaUri';
import {Radius, useTint} from '../../../../theme';

interface ReceiptThumbnailProps {
  /** Undefined for an expense that has no receipt. */
  receiptKey: string | undefined;
  width?: number;
}

function ThumbnailImage({receiptKey}: {receiptKey: string}) {
  const {value: uri} = useMediaUri(receiptKey, 'thumb');
  if (!uri) {
    return <Icon name="receipt-text-outline" tone="secondary" />;
  }
  // An unsent receipt has no thumbnail file, so Android must downsample the full image.
  return <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />;
}

export function ReceiptThumbnail({receiptKey, width = 48}: ReceiptThumbnailProps) {
  const tint = useTint('neutral');
  return (
    <View aria-hidden style={[styles.frame, tint, {width}]}>
      {receiptKey ? (
        <ThumbnailImage receiptKey={receiptKey} />
      ) : (
        <Icon name="cash" tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 6 / 7,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.control,
  },
});
