import {useState} from 'react';
import {StyleSheet} from 'react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import Card from 'common/Card';
import ConfirmDialog from 'common/ConfirmDialog';
import Text from 'common/Text';
import {accountText} from 'localization/account';
import {documentsText} from 'localization/documents';
import {formatFileSize} from 'localization/format';
import {mediaText} from 'localization/media';
import {signOut} from 'store/account/thunks';
import {selectDocuments} from 'store/documents/selectors';
import {selectPendingUploadCount} from 'store/media/selectors';
import {selectUnsentChangeCount} from 'store/projects/selectors';

export default function DeviceCard() {
  const dispatch = useDispatch();
  const documents = useSelector(selectDocuments);
  const pendingUploadCount = useSelector(selectPendingUploadCount);
  const unsentChangeCount = useSelector(selectUnsentChangeCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const sizeBytes = documents.reduce(
    (total, document) => total + (document.sizeBytes ?? 0),
    0,
  );

  return (
    <Card title={accountText.device} style={styles.card}>
      <Text isSecondary>
        {accountText.deviceSummary(
          documentsText.documentCount(documents.length),
          formatFileSize(sizeBytes),
        )}
      </Text>
      <Button
        variant="secondary"
        icon={LogOut}
        label={accountText.signOut}
        onPress={() => setIsConfirming(true)}
        style={styles.signOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title={accountText.signOutTitle}
          message={accountText.signOutMessage}
          confirmLabel={accountText.signOut}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}>
          {unsentChangeCount > 0 && (
            <Banner
              tone="warning"
              text={accountText.unsentAtSignOut(unsentChangeCount)}
            />
          )}
          {pendingUploadCount > 0 && (
            <Banner
              tone="warning"
              text={mediaText.pendingAtSignOut(pendingUploadCount)}
            />
          )}
        </ConfirmDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20},
  signOut: {alignSelf: 'flex-start'},
});
