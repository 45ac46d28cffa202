import {Pressable, StyleSheet, View} from 'react-native';
import {Radius, Size, Spacing, useTint, type Tone} from '../../../theme';
import {useGuardedPress} from '../../hooks/useGuardedPress';
import {Icon, type IconName} from './Icon';
import {Note} from './Note';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import type {Action} from './types';

interface CalloutProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<Action, 'icon'>;
  /** A refusal is spoken at once. Turn that off for an old one, such as a reason in a list row. */
  announce?: boolean;
}

export function Callout({
  text,
  title,
  tone = 'info',
  icon,
  action,
  announce = tone === 'refused',
}: CalloutProps) {
  const tint = useTint(tone);
  const {press, isLocked} = useGuardedPress(() => action?.onPress());
  return (
    <Row gap="sm" align="flex-start" style={[styles.callout, tint]}>
      {icon && <Icon inline name={icon} size={18} tone={tone} />}
      <Stack fill gap="xs">
        <View>
          {!!title && (
            <Text variant="captionStrong" tone={tone}>
              {title}
            </Text>
          )}
          <Note text={text} tone={tone} announce={announce} />
        </View>
        {action && (
          <Pressable
            role="button"
            disabled={isLocked}
            onPress={press}
            style={({pressed}) => [styles.action, pressed && styles.pressed]}>
            <Text variant="captionStrong" tone={tone} style={styles.link}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {padding: Spacing.md, borderRadius: Radius.control},
  // Negative margins give a full-size touch target the layout height of one line.
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: Size.touch,
    minWidth: Size.touch,
    maxWidth: '100%',
    marginVertical: -Spacing.md,
    paddingVertical: Spacing.md,
  },
  pressed: {opacity: 0.6},
  link: {textDecorationLine: 'underline'},
});
