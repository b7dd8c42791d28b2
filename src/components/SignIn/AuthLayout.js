import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import FieldScrollView from 'common/FieldScrollView';
import Logo from 'common/Logo';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {accountText} from 'localization/account';
import {commonText} from 'localization/common';
import {colors, spacing} from 'theme';
import PlanArtwork from './PlanArtwork';

const HERO_HEIGHTS = {phone: 200, portrait: 520};
// Where the hero is short, the artwork stays clear of the slogan.
const ARTWORK_OFFSETS = {phone: '60%', portrait: '58%', landscape: 0};

function Hero() {
  const {layout, isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const padding = isPhone ? spacing.xl : 44;

  return (
    <View
      style={[
        styles.hero,
        layout === 'landscape'
          ? styles.heroBeside
          : {minHeight: HERO_HEIGHTS[layout] + insets.top},
      ]}>
      <View style={[styles.artwork, {left: ARTWORK_OFFSETS[layout]}]}>
        <PlanArtwork isCropped={isPhone} />
      </View>
      <View
        style={[
          styles.heroContent,
          {padding, paddingTop: padding + insets.top},
        ]}>
        <View style={styles.brand}>
          <Logo size={isPhone ? 36 : 44} />
          <Text
            variant={isPhone ? 'heading' : 'title'}
            color={colors.textInverse}>
            {commonText.appName}
          </Text>
        </View>
        <View style={styles.slogan}>
          <Text
            variant={isPhone ? 'heading' : 'display'}
            color={colors.textInverse}>
            {accountText.slogan}
          </Text>
          {!isPhone && (
            <Text
              variant="subheading"
              weight="regular"
              color={colors.railContent}>
              {accountText.sloganDetail}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

/** The artwork is beside the form in landscape, and scrolls with it otherwise. */
export default function AuthLayout({title, children}) {
  const {isLandscape, isPhone} = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {isLandscape && <Hero />}
      <KeyboardAvoidingView behavior="padding" style={styles.formColumn}>
        <FieldScrollView
          bounces={false}
          contentContainerStyle={styles.scrollContent}>
          {!isLandscape && <Hero />}
          <View
            style={[
              styles.formArea,
              {paddingBottom: spacing.xl + insets.bottom},
            ]}>
            <View style={styles.form}>
              <Text role="heading" variant={isPhone ? 'title' : 'display'}>
                {title}
              </Text>
              {children}
            </View>
          </View>
        </FieldScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.surface},
  hero: {overflow: 'hidden', backgroundColor: colors.rail},
  heroBeside: {width: '55%'},
  artwork: {position: 'absolute', top: 0, right: 0, bottom: 0},
  heroContent: {flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg},
  brand: {flexDirection: 'row', alignItems: 'center', gap: 14},
  slogan: {gap: spacing.md},
  formColumn: {flex: 1},
  scrollContent: {flexGrow: 1},
  formArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  form: {width: '100%', maxWidth: 376, gap: 14},
});
