import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileWarning from 'lucide-react-native/icons/file-x';
import EmptyState from 'common/EmptyState';
import PasswordDialog from 'common/PasswordDialog';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {viewerErrorText, viewerText} from 'localization/viewer';
import {selectDocument} from 'store/documents/selectors';
import {colors, spacing} from 'theme';

function LockedState({documentId, onUnlock, onBack}) {
  const name = useSelector(state => selectDocument(state, documentId).name);
  const [isPromptOpen, setIsPromptOpen] = useState(true);
  return (
    <>
      <EmptyState
        icon={FileLock}
        message={viewerErrorText.passwordRequired}
        action={{
          label: viewerText.enterPassword,
          onPress: () => setIsPromptOpen(true),
        }}
        secondaryAction={{label: viewerText.backToDocuments, onPress: onBack}}
        style={styles.message}
      />
      {isPromptOpen && (
        <PasswordDialog
          name={name}
          errorMessages={viewerErrorText}
          onSubmit={onUnlock}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

/** What the Viewer shows in place of the sheet until the document is open. */
export default function OpeningState({documentId, opening, onBack}) {
  switch (opening.status) {
    case 'locked':
      return (
        <LockedState
          documentId={documentId}
          onUnlock={opening.unlockDocument}
          onBack={onBack}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={FileWarning}
          tone="error"
          title={viewerText.openFailedTitle}
          message={describeError(opening.error, viewerErrorText)}
          action={{label: commonText.retry, onPress: opening.retryOpening}}
          secondaryAction={{label: viewerText.backToDocuments, onPress: onBack}}
          style={styles.message}
        />
      );
    default:
      return (
        <View
          role="progressbar"
          aria-label={viewerText.loadingSheet}
          style={styles.loading}>
          <View style={styles.paper} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  message: {backgroundColor: colors.background},
  loading: {flex: 1, justifyContent: 'center', padding: spacing.md},
  paper: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 1.5,
    backgroundColor: colors.surface,
  },
});
