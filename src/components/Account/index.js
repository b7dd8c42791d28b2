import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Screen from 'common/Screen';
import {useLayout} from 'hooks/useLayout';
import {accountText} from 'localization/account';
import {selectUser} from 'store/account/selectors';
import {spacing} from 'theme';
import AboutCard from './AboutCard';
import DeleteAccountCard from './DeleteAccountCard';
import DeviceCard from './DeviceCard';
import ProfileCard from './ProfileCard';
import SessionBanner from './SessionBanner';
import VerificationCard from './VerificationCard';

export default function Account() {
  const user = useSelector(selectUser);
  const {isLandscape} = useLayout();

  return (
    <Screen title={accountText.title}>
      <SessionBanner />
      <View style={[styles.stack, isLandscape && styles.columns]}>
        <View style={isLandscape && styles.mainColumn}>
          <ProfileCard user={user} />
        </View>
        <View style={[styles.stack, isLandscape && styles.sideColumn]}>
          {!user.isEmailVerified && <VerificationCard email={user.email} />}
          <DeviceCard />
          <AboutCard />
          <DeleteAccountCard />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.lg},
  columns: {flexDirection: 'row'},
  mainColumn: {flex: 3},
  sideColumn: {flex: 2},
});
