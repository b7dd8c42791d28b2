import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Avatar from 'common/Avatar';
import Logo from 'common/Logo';
import {useLayout} from 'hooks/useLayout';
import {navigationText} from 'localization/navigation';
import {selectUser} from 'store/account/selectors';
import {colors, sizes, spacing} from 'theme';
import {openSection, ROUTES} from './routes';
import SectionButton from './SectionButton';
import {SECTIONS} from './sections';

/** Puts the rail beside a screen on a tablet, and the bottom bar under it on a phone. */
export default function SectionLayout({section, children}) {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();

  const getButtonProps = name => ({
    isActive: name === section,
    isCompact: isPhone,
    onPress: () => openSection(navigation, name),
  });
  const sectionButtons = SECTIONS.map(({name, label, icon}) => (
    <SectionButton
      key={name}
      label={label}
      icon={icon}
      {...getButtonProps(name)}
    />
  ));
  const accountButton = (
    <SectionButton
      label={navigationText.account}
      {...getButtonProps(ROUTES.account)}>
      <Avatar
        initials={user.initials}
        color={user.color}
        size={isPhone ? sizes.icon : 32}
      />
    </SectionButton>
  );

  return (
    <View style={[styles.layout, !isPhone && styles.row]}>
      {!isPhone && (
        <View
          role="tablist"
          aria-label={navigationText.sections}
          style={[
            styles.rail,
            {
              width: sizes.navigationRail + insets.left,
              paddingLeft: insets.left,
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
            },
          ]}>
          <ScrollView
            contentContainerStyle={styles.railContent}
            showsVerticalScrollIndicator={false}>
            <View style={styles.logo}>
              <Logo />
            </View>
            {sectionButtons}
            <View style={styles.layout} />
            {accountButton}
          </ScrollView>
        </View>
      )}
      <View style={styles.layout}>{children}</View>
      {isPhone && (
        <View
          role="tablist"
          aria-label={navigationText.sections}
          style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 6)}]}>
          {sectionButtons}
          {accountButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {flex: 1},
  row: {flexDirection: 'row'},
  rail: {backgroundColor: colors.rail},
  railContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingBottom: spacing.lg,
  },
  logo: {alignItems: 'center', paddingTop: spacing.xl, paddingBottom: 20},
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: 6,
    backgroundColor: colors.rail,
  },
});
