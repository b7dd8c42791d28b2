import {useNavigation} from '@react-navigation/native';
import {Linking, StyleSheet, View} from 'react-native';
import Button from 'common/Button';
import Card from 'common/Card';
import Text from 'common/Text';
import {showErrorToast} from 'common/Toast';
import {useServices} from 'hooks/useServices';
import {accountText} from 'localization/account';
import {licensesText} from 'localization/licenses';
import {ROUTES} from 'navigation/routes';
import {spacing} from 'theme';

export default function AboutCard() {
  const navigation = useNavigation();
  const {privacyPolicyUrl} = useServices();

  return (
    <Card title={accountText.about} style={styles.card}>
      <Text isSecondary>{accountText.aboutSummary}</Text>
      <View style={styles.actions}>
        <Button
          role="link"
          variant="secondary"
          label={accountText.privacyPolicy}
          onPress={() =>
            Linking.openURL(privacyPolicyUrl).catch(showErrorToast)
          }
        />
        <Button
          variant="secondary"
          label={licensesText.title}
          onPress={() => navigation.navigate(ROUTES.licenses)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
