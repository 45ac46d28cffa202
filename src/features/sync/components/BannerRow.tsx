import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Column, Icon, Row, Text, type IconName} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/navigation';
import {Size, Spacing, useColors, useTint, type Tone} from '../../../theme';

interface BannerRowProps {
  icon: IconName;
  tone: Tone;
  text: string;
  /** Upload progress, from 0 to 100. */
  percent?: number;
}

export function BannerRow({icon, tone, text, percent}: BannerRowProps) {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  const colors = useColors();
  const tint = useTint(tone);
  return (
    <Pressable
      role="button"
      accessibilityHint={t('bannerHint')}
      onPress={() => navigation.navigate('Sync', undefined, {pop: true})}
      style={({pressed}) => [styles.banner, tint, pressed && styles.pressed]}>
      <Column>
        <Row gap="sm">
          <Icon name={icon} size={18} tone={tone} />
          <Text
            variant="captionStrong"
            tone={tone}

            style={styles.text}>
            {text}
          </Text>
          {percent !== undefined && (
            <Text variant="caption" tone={tone}>
              {t('percent', {percent})}
            </Text>
          )}
          <Icon name="chevron-right" size={18} tone={tone} />
        </Row>
      </Column>
      {percent !== undefined && (
        <View style={[styles.progress, {width: `${percent}%`, backgroundColor: colors[tone]}]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: Size.touch, justifyContent: 'center', paddingVertical: Spacing.xs},
  pressed: {opacity: 0.7},
  text: {flex: 1},
  progress: {position: 'absolute', left: 0, bottom: 0, height: 3},
});
