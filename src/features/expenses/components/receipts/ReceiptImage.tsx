import {useEffect} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../../shared/components';
import {useColors} from '../../../../theme';
import type {ReceiptSource} from '../../hooks/useReceiptSource';
import type {Dimensions} from '../../zoom';

interface ReceiptImageProps {
  source: ReceiptSource;
  label: string;
  /** Must keep its identity between renders. */
  onMeasure?(imageSize: Dimensions): void;
}

/** Fits a receipt inside its parent, which has the `stage` colour. */
export function ReceiptImage({source: {uri, errorText}, label, onMeasure}: ReceiptImageProps) {
  const colors = useColors();

  useEffect(() => {
    if (uri && onMeasure) {
      Image.getSize(uri, (width, height) => onMeasure({width, height}));
    }
  }, [uri, onMeasure]);

  if (uri) {
    return (
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{uri}}
        resizeMode="contain"
        style={styles.image}
      />
    );
  }
  return (
    <View aria-hidden style={styles.placeholder}>
      {errorText ? (
        <Icon name="image-off-outline" size={48} tone="onHeaderSecondary" />
      ) : (
        <ActivityIndicator size="large" color={colors.onHeader} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Phones decode an image at its layout size. Twice the visible size keeps it sharp when zoomed.
  image: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{scale: 0.5}],
  },
  placeholder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
