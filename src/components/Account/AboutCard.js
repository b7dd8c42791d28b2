import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from 'common/Button';
import Card from 'common/Card';
import Text from 'common/Text';
import {licensesText} from 'localization/licenses';
import {ROUTES} from 'navigation/routes';

export default function AboutCard() {
  const navigation = useNavigation();

  return (
    <Card title={licensesText.about} style={styles.card}>
      <Text isSecondary>{licensesText.summary}</Text>
      <Button
        variant="secondary"
        label={licensesText.title}
        onPress={() => navigation.navigate(ROUTES.licenses)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20},
  button: {alignSelf: 'flex-start'},
});
