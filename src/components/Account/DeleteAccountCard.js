import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import Button from 'common/Button';
import Card from 'common/Card';
import PromptDialog from 'common/PromptDialog';
import Text from 'common/Text';
import {accountErrors, accountText} from 'localization/account';
import {deleteAccount} from 'store/account/deleteAccount';
import {selectDocuments} from 'store/documents/selectors';

const confirmationSchema = z
  .string()
  .refine(
    text => text.trim().toUpperCase() === accountText.deleteWord,
    accountText.deleteInstruction,
  );

export default function DeleteAccountCard() {
  const dispatch = useDispatch();
  const documentCount = useSelector(state => selectDocuments(state).length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Card title={accountText.deleteAccount} style={styles.card}>
      <Text isSecondary>{accountText.deleteSummary}</Text>
      <Button
        variant="secondary"
        label={accountText.deleteAccount}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <PromptDialog
          title={accountText.deleteTitle}
          message={accountText.deleteMessage(documentCount)}
          label={accountText.deleteInstruction}
          schema={confirmationSchema}
          submitLabel={accountText.deleteForever}
          isDestructive
          errorMessages={accountErrors}
          fieldProps={{autoCapitalize: 'characters', autoCorrect: false}}
          onSubmit={() => dispatch(deleteAccount())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20},
  button: {alignSelf: 'flex-start'},
});
