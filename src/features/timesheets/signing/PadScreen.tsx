import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {
  ActionBar,
  Button,
  Column,
  Note,
  Screen,
  Stack,
  Text,
  TextField,
} from '../../../shared/components';
import {formatHours, joinFacts} from '../../../shared/utils';
import {Spacing} from '../../../theme';
import {formatSheetLabel} from '../format';
import {SignaturePad} from './SignaturePad';
import {useSignatureForm, type SignatureFormOptions} from './useSignatureForm';

/** Below this window height, as on a phone in landscape, the fields go beside the pad. */
const MIN_STACKED_HEIGHT = 500;
/** Above the pad, the fields scroll beyond this fraction of the window height. */
const MAX_FIELDS_FRACTION = 0.32;

export function PadScreen(options: SignatureFormOptions) {
  const {t} = useTranslation('timesheets');
  const {width, height} = useWindowDimensions();
  const form = useSignatureForm(options);
  const {sheet, role} = options;
  const isSideBySide = height < MIN_STACKED_HEIGHT && width > height;
  const fieldsSize = isSideBySide ? styles.sideFields : {maxHeight: height * MAX_FIELDS_FRACTION};

  function handleStrokeStart() {
    Keyboard.dismiss();
    form.clearPadError();
  }

  return (
    <Screen
      hideBanner
      variant="modal"
      title={t(`signing.padTitle.${role}`)}
      subtitle={joinFacts(formatSheetLabel(sheet), formatHours(sheet.totalHours))}
      body="fixed"
      footer={
        <ActionBar>
          <Button variant="outline" label={t('signing.clear')} onPress={form.clearPad} />
          <Button label={t('signing.accept')} onPress={form.acceptSignature} />
        </ActionBar>
      }>
      <Column fill style={[styles.body, isSideBySide && styles.sideBySide]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.fields, fieldsSize]}
          contentContainerStyle={styles.fieldsContent}>
          <TextField
            control={form.control}
            name="signerName"
            kind="name"
            label={t('signing.name')}
            enterKeyHint="done"
          />
          <TextField
            optional
            control={form.control}
            name="signerTitle"
            label={t('signing.jobTitle')}
            enterKeyHint="done"
          />
        </ScrollView>
        <Stack fill gap="sm">
          <SignaturePad
            ref={form.padRef}
            isInvalid={!!form.padError}
            onStrokeStart={handleStrokeStart}
          />
          {form.padError ? (
            <Note announce icon="alert-circle-outline" tone="refused" text={form.padError} />
          ) : (
            <Text variant="caption" maxFontSizeMultiplier={1.5}>
              {t('signing.consent')}
            </Text>
          )}
        </Stack>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingVertical: Spacing.md},
  sideBySide: {flexDirection: 'row'},
  // The padding and the negative margin keep the inputs' focus ring from being clipped.
  fields: {flexGrow: 0, margin: -Spacing.xs},
  fieldsContent: {gap: Spacing.sm, padding: Spacing.xs},
  sideFields: {width: '30%'},
});
