import {ROLES, type Role} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {Icon, Stack, Text} from '../../../shared/components';
import {Radius, Spacing, themedStyles} from '../../../theme';

interface RoleOptionsProps {
  value: Role;
  onChange(role: Role): void;
}

export function RoleOptions({value, onChange}: RoleOptionsProps) {
  const {t} = useTranslation(['users', 'app']);
  const styles = useStyles();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('fields.role')}>
      {ROLES.map(role => {
        const isSelected = role === value;
        return (
          <Pressable
            key={role}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            style={({pressed}) => [
              styles.option,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}>
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              tone={isSelected ? 'action' : 'secondary'}
            />
            <Stack fill gap="none">
              <Text variant="strong">{t(`app:roles.${role}`)}</Text>
              <Text variant="caption">{t(`role.descriptions.${role}`)}</Text>
            </Stack>
          </Pressable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.md,
      paddingHorizontal: Spacing.md,
      paddingVertical: Spacing.sm,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: Radius.control,
      backgroundColor: colors.card,
    },
    pressed: {backgroundColor: colors.pressed},
    selected: {borderColor: colors.action, backgroundColor: colors.actionTint},
  }),
);
