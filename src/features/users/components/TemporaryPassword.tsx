import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Callout, Note, Text} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {Radius, Spacing, useTint} from '../../../theme';

interface TemporaryPasswordProps {
  email: string;
  password: string;
}

export function TemporaryPassword({email, password}: TemporaryPasswordProps) {
  const {t} = useTranslation('users');
  const {sharing} = useDevice();
  const tint = useTint('neutral');
  const [hasShareFailed, setHasShareFailed] = useState(false);

  async function sharePassword() {
    setHasShareFailed(false);
    try {
      await sharing.shareText(t('temporaryPassword.shareText', {email, password}));
    } catch {
      setHasShareFailed(true);
    }
  }

  return (
    <>
      <View style={[styles.box, tint]}>
        <Text selectable variant="heading" align="center">
          {password}
        </Text>
      </View>
      <Callout tone="waiting" icon="eye-off-outline" text={t('temporaryPassword.warning')} />
      <Button
        variant="outline"
        icon="share-variant-outline"
        label={t('temporaryPassword.share')}
        onPress={sharePassword}
      />
      {hasShareFailed && <Note announce tone="refused" text={t('temporaryPassword.shareFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: {paddingVertical: Spacing.lg, paddingHorizontal: Spacing.sm, borderRadius: Radius.control},
});
