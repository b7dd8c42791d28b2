import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileWarning from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import EmptyState from 'common/EmptyState';
import PasswordDialog from 'common/PasswordDialog';
import {showErrorToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {viewerErrorText, viewerText} from 'localization/viewer';
import {selectCanShareStoredPdf} from 'store/documents/access';
import {selectDocument} from 'store/documents/selectors';
import {shareStoredPdf} from 'store/export/thunks';
import {selectContent} from 'store/records/selectors';
import {loadDocument, releaseDocument} from 'store/records/thunks';
import {colors, spacing} from 'theme';

function LockedState({documentId, onUnlock, onRetry, onBack}) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(state =>
    Boolean(selectContent(state, documentId)),
  );
  const name = useSelector(state => selectDocument(state, documentId).name);
  const [isPromptOpen, setIsPromptOpen] = useState(true);

  // The load itself asks for the password when it has to rebuild the structure file.
  async function loadWithPassword(password) {
    await dispatch(loadDocument(documentId, {password}));
    dispatch(releaseDocument(documentId));
    onRetry();
  }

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
          onSubmit={isLoaded ? onUnlock : loadWithPassword}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

function FailedState({documentId, error, onRetry, onBack}) {
  const dispatch = useDispatch();
  const canShare = useSelector(state =>
    selectCanShareStoredPdf(state, documentId),
  );
  const sharing = useAsyncAction(() => dispatch(shareStoredPdf(documentId)), {
    onError: shareError => showErrorToast(shareError, viewerErrorText),
  });
  const action =
    error.code === 'pageIdsLost' && canShare
      ? {
          icon: Share,
          label: viewerText.shareStoredPdf,
          isBusy: sharing.isBusy,
          onPress: () => sharing.run(),
        }
      : {label: commonText.retry, onPress: onRetry};
  return (
    <EmptyState
      icon={FileWarning}
      tone="error"
      title={viewerText.openFailedTitle}
      message={describeError(error, viewerErrorText)}
      action={action}
      secondaryAction={{label: viewerText.backToDocuments, onPress: onBack}}
      style={styles.message}
    />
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
          onRetry={opening.retryOpening}
          onBack={onBack}
        />
      );
    case 'failed':
      return (
        <FailedState
          documentId={documentId}
          error={opening.error}
          onRetry={opening.retryOpening}
          onBack={onBack}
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
