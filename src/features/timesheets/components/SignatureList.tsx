import {
  nextSignatureRole,
  SIGNATURE_ROLES,
  type Signature,
  type SignatureRole,
  type Timesheet,
} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Card, IconBadge, ItemRow, Note, Stack} from '../../../shared/components';
import {useMediaUri} from '../../../shared/hooks/useMediaUri';
import {useNames} from '../../../shared/hooks/useNames';
import {formatDay, joinFacts} from '../../../shared/utils';
import {useActor} from '../../../store';
import {Radius, Spacing, themedStyles} from '../../../theme';
import {isWaitingFor} from '../signingStep';

function SignedRow({signature}: {signature: Signature}) {
  const {t} = useTranslation(['timesheets', 'document']);
  const styles = useStyles();
  const {value: uri, error} = useMediaUri(signature.imageKey);
  return (
    <Stack gap="xs">
      <ItemRow
        leading={<IconBadge icon="check" tone="done" />}
        title={t(`document:roles.${signature.role}`)}
        subtitle={joinFacts(signature.signerName, formatDay(signature.signedAt))}
        trailing={
          !error && (
            <View style={styles.paper}>
              {uri !== undefined && (
                <Image
                  accessible
                  accessibilityLabel={t('signatures.image', {name: signature.signerName})}
                  source={{uri}}
                  resizeMode="contain"
                  style={styles.image}
                />
              )}
            </View>
          )
        }
      />
      {!!error && (
        <Note icon="cloud-download-outline" tone="waiting" text={t('signatures.imageMissing')} />
      )}
    </Stack>
  );
}

function UnsignedRow({sheet, role}: {sheet: Timesheet; role: SignatureRole}) {
  const {t} = useTranslation(['timesheets', 'document']);
  const actor = useActor();
  const getUserName = useNames();
  const isNext = role === nextSignatureRole(sheet);

  function getSubtitle(): string {
    const owner = getUserName(sheet.ownerId);
    if (sheet.status === 'void') {
      return t('document:unsignable');
    }
    if (!isNext) {
      return t(`signatures.pending.${role}`, {owner});
    }
    return isWaitingFor(actor, sheet)
      ? t(`signatures.mine.${role}`)
      : t(`signatures.next.${role}`, {owner});
  }

  return (
    <ItemRow
      leading={<IconBadge icon="draw-pen" tone={isNext ? 'waiting' : 'neutral'} />}
      title={t(`document:roles.${role}`)}
      subtitle={getSubtitle()}
    />
  );
}

export function SignatureList({sheet, signatures}: {sheet: Timesheet; signatures: Signature[]}) {
  return (
    <Card gap="lg">
      {SIGNATURE_ROLES.map(role => {
        const signature = signatures.find(candidate => candidate.role === role);
        return signature ? (
          <SignedRow key={role} signature={signature} />
        ) : (
          <UnsignedRow key={role} sheet={sheet} role={role} />
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    paper: {
      width: 100,
      height: 44,
      padding: Spacing.xs,
      borderRadius: Radius.control,
      backgroundColor: colors.paper,
    },
    image: {flex: 1},
  }),
);
