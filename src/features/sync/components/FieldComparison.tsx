import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Row, Stack, Text} from '../../../shared/components';
import {Radius, Spacing, useTint, type Tone} from '../../../theme';
import type {FieldDifference} from '../notices/compareVersions';

// Short values fit side by side on a phone. Longer ones stack there, and share a row on a tablet.
const SHORT_TEXT_LENGTH = 60;
const SHORT_TEXT_WIDTH = 110;
const LONG_TEXT_WIDTH = 260;

interface VersionTextProps {
  label: string;
  text: string;
  tone: Tone;
  flexBasis: number;
}

function VersionText({label, text, tone, flexBasis}: VersionTextProps) {
  const {t} = useTranslation('sync');
  const tint = useTint(tone);
  return (
    <Stack gap="xs" style={[styles.version, tint, {flexBasis}]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
      {text ? <Text selectable>{text}</Text> : <Text tone={tone}>{t('notice.emptyValue')}</Text>}
    </Stack>
  );
}

interface FieldComparisonProps {
  difference: FieldDifference;
  losingLabel: string;
}

export function FieldComparison({difference, losingLabel}: FieldComparisonProps) {
  const {t} = useTranslation('sync');
  const {fontScale} = useWindowDimensions();
  const {label, losingText, keptText} = difference;
  const isShort = Math.max(losingText.length, keptText?.length ?? 0) <= SHORT_TEXT_LENGTH;
  const flexBasis = (isShort ? SHORT_TEXT_WIDTH : LONG_TEXT_WIDTH) * fontScale;
  return (
    <Stack gap="sm">
      <Text variant="strong" level={2}>
        {label}
      </Text>
      <Row wrap gap="sm" align="stretch">
        <VersionText label={losingLabel} text={losingText} tone="waiting" flexBasis={flexBasis} />
        {keptText !== undefined && (
          <VersionText
            label={t('notice.versions.kept')}
            text={keptText}
            tone="neutral"
            flexBasis={flexBasis}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  version: {flexGrow: 1, flexShrink: 1, padding: Spacing.md, borderRadius: Radius.control},
});
