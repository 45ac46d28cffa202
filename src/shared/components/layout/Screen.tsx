import {createContext, useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles, useScheme} from '../../../theme';
import {MaxFontScale, MaxFontScaleContext} from '../ui/maxFontScale';
import {ToastOutlet} from '../ui/Toast';
import {Column} from './Column';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScrollBody} from './ScrollBody';
import {useBottomInset} from './useBottomInset';
import {WhileInFront} from './WhileInFront';

/** What every screen shows directly under its header. */
export const BannerContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the white header with this content on the header colour. */
  header?: ReactNode;
  hideBanner?: boolean;
  /**
   * A `fixed` body has no margins and doesn't scroll: it is for a `List`, a viewer or a pad.
   * A `cover` is centred on the header colour.
   */
  body?: 'scroll' | 'centered' | 'cover' | 'fixed';
  /** An `ActionBar`, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  header,
  hideBanner,
  body = 'scroll',
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const isDark = useScheme() === 'dark';
  const banner = useContext(BannerContext);
  const {top, left, right} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isCover = body === 'cover';

  // Edge to edge, Android no longer resizes for the keyboard, so both platforms take padding.
  // The keyboard covers the home indicator, so the offset subtracts the `bottom` inset.
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.screen,
        isCover && styles.brandHeader,
        {paddingLeft: left, paddingRight: right},
      ]}>
      <MaxFontScaleContext value={MaxFontScale.header}>
        <View
          style={[
            {paddingTop: top},
            header ? styles.brandHeader : !!headerProps.title && styles.plainHeader,
          ]}>
          <Column>{header ?? (!!headerProps.title && <ScreenHeader {...headerProps} />)}</Column>
        </View>
        {!hideBanner && banner}
      </MaxFontScaleContext>
      <View style={[styles.body, !footer && {marginBottom: bottom}]}>
        {body === 'fixed' ? (
          children
        ) : (
          <ScrollBody centered={isCover || body === 'centered'}>{children}</ScrollBody>
        )}
        <WhileInFront>
          <StatusBar barStyle={header || isCover || isDark ? 'light-content' : 'dark-content'} />
          <ToastOutlet />
        </WhileInFront>
      </View>
      <MaxFontScaleContext value={MaxFontScale.footer}>{footer}</MaxFontScaleContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    plainHeader: {borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card},
    brandHeader: {backgroundColor: colors.header},
    body: {flex: 1},
  }),
);
