import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Callout,
  Card,
  Form,
  Mark,
  Screen,
  Stack,
  Text,
  TextField,
} from '../../../shared/components';
import type {SignOutReason} from '../../../store';
import {Size, Spacing} from '../../../theme';
import {useSignInForm} from '../hooks/useSignInForm';

interface SignInScreenProps {
  reason?: SignOutReason;
}

export function SignInScreen({reason}: SignInScreenProps) {
  const {t} = useTranslation(['auth', 'common']);
  const {form, handleSubmit} = useSignInForm();
  const {control, setFocus} = form;
  const {errors, isSubmitting} = form.formState;
  return (
    <Screen body="cover">
      <Stack gap="xxl" style={styles.content}>
        <Stack gap="xs" align="center">
          <Mark size={64} />
          <Text variant="title" tone="onHeader" level={1}>
            {t('common:appName')}
          </Text>
          <Text tone="onHeaderSecondary" align="center">
            {t('tagline')}
          </Text>
        </Stack>
        <Card style={styles.card}>
          <Form control={control}>
            {reason && !errors.root && (
              <Callout
                announce
                tone="waiting"
                icon="logout"
                title={t(`reasons.${reason}.title`)}
                text={t(`reasons.${reason}.text`)}
              />
            )}
            <TextField
              control={control}
              name="email"
              label={t('email')}
              kind="username"
              enterKeyHint="next"
              onSubmitEditing={() => setFocus('password')}
            />
            <TextField
              control={control}
              name="password"
              label={t('password')}
              kind="password"
              enterKeyHint="go"
              onSubmitEditing={isSubmitting ? undefined : () => handleSubmit()}
            />
            <Button label={t('signIn')} busy={isSubmitting} onPress={handleSubmit} />
          </Form>
        </Card>
        <Text variant="caption" tone="onHeaderSecondary" align="center">
          {t('help')}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {width: '100%', maxWidth: Size.dialog, alignSelf: 'center'},
  card: {padding: Spacing.xl},
});
