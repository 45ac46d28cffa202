import {useImperativeHandle, useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import type {SignatureCanvasHandle} from '../../../services/device';
import {Text} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {Radius, Spacing, themedStyles, useColors} from '../../../theme';

interface Dimensions {
  width: number;
  height: number;
}

interface SignaturePadProps {
  ref: Ref<SignatureCanvasHandle>;
  isInvalid: boolean;
  onStrokeStart(): void;
}

/**
 * Fills its parent. Resizing a canvas crops its drawing, so the first stroke locks the canvas size,
 * and after a rotation the canvas is scaled to fit.
 */
export function SignaturePad({ref, isInvalid, onStrokeStart}: SignaturePadProps) {
  const {t} = useTranslation('timesheets');
  const {SignatureCanvas} = useDevice();
  const styles = useStyles();
  const {ink} = useColors();
  const canvasRef = useRef<SignatureCanvasHandle>(null);
  const [area, setArea] = useState<Dimensions>({width: 0, height: 0});
  const [lockedSize, setLockedSize] = useState<Dimensions>();
  const size = lockedSize ?? area;
  const isMeasured = size.width > 0 && size.height > 0;
  const scale = Math.min(1, area.width / size.width, area.height / size.height);

  useImperativeHandle(ref, () => ({
    read: async () => canvasRef.current?.read() ?? null,
    clear() {
      canvasRef.current?.clear();
      setLockedSize(undefined);
    },
  }));

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    // The keyboard reduces only the height. It covers the pad instead of resizing it.
    setArea(current =>
      width === current.width && height <= current.height ? current : {width, height},
    );
  }

  function handleStrokeStart() {
    setLockedSize(size);
    onStrokeStart();
  }

  return (
    <View role="group" aria-label={t('signing.pad')} style={styles.area} onLayout={handleLayout}>
      {isMeasured && (
        <View style={[styles.paper, size, {transform: [{scale}]}]}>
          <View style={[styles.frame, isInvalid && styles.invalid]}>
            <View style={styles.baseline}>
              <Text variant="caption" tone="ink" align="center" maxFontSizeMultiplier={1.5}>
                {t('signing.padHint')}
              </Text>
            </View>
          </View>
          <SignatureCanvas
            key={`${size.width}x${size.height}`}
            ref={canvasRef}
            {...size}
            inkColor={ink}
            onStrokeStart={handleStrokeStart}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    area: {flex: 1, alignItems: 'center', overflow: 'hidden'},
    paper: {
      position: 'absolute',
      top: 0,
      transformOrigin: 'top',
      borderRadius: Radius.card,
      backgroundColor: colors.paper,
    },
    frame: {
      position: 'absolute',
      inset: 0,
      borderWidth: 1,
      borderRadius: Radius.card,
      borderColor: colors.inputBorder,
      pointerEvents: 'none',
    },
    invalid: {borderWidth: 2, borderColor: colors.refused},
    baseline: {
      position: 'absolute',
      top: '62%',
      left: Spacing.xxl,
      right: Spacing.xxl,
      paddingTop: Spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.inputBorder,
    },
  }),
);
