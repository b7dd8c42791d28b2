import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import ErrorBanner from 'common/ErrorBanner';
import IconButton from 'common/IconButton';
import ModalLayer from 'common/ModalLayer';
import Screen from 'common/Screen';
import {showToast} from 'common/Toast';
import StatusBarBackground from 'components/AppFrame/StatusBarBackground';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {pagesErrors, pagesText} from 'localization/pages';
import {selectDocumentAccess} from 'store/documents/access';
import {noticePosted} from 'store/notices/slice';
import {selectStructure} from 'store/records/selectors';
import {selectCurrentPage} from 'store/viewer/selectors';
import {panelClosed} from 'store/viewer/slice';
import {goToPage} from 'store/viewer/thunks';
import {spacing} from 'theme';
import PageDialogs from './PageDialogs';
import PageGrid from './PageGrid';
import PageToolbar from './PageToolbar';
import SavingBar from './SavingBar';
import {usePageEditor} from './usePageEditor';

function SaveActions({isBusy, onDiscard, onSave}) {
  const {isPhone} = useLayout();
  const discardProps = {
    label: commonText.discard,
    isDisabled: isBusy,
    onPress: onDiscard,
  };
  return (
    <View style={styles.actions}>
      {isPhone ? (
        <IconButton icon={Undo2} isOutlined {...discardProps} />
      ) : (
        <Button variant="secondary" {...discardProps} />
      )}
      <Button label={commonText.save} isBusy={isBusy} onPress={onSave} />
    </View>
  );
}

export default function PagesScreen({documentId}) {
  const dispatch = useDispatch();
  const canEdit = useSelector(
    state => selectDocumentAccess(state, documentId).canEditPages,
  );
  const isSigned = useSelector(
    state => selectStructure(state, documentId)?.isSigned,
  );
  const currentId = useSelector(
    state => selectCurrentPage(state, documentId)?.id,
  );
  const [dialogName, setDialogName] = useState(null);
  const leave = () => dispatch(panelClosed());
  const editor = usePageEditor(documentId, {
    onSaved() {
      leave();
      dispatch(noticePosted({tone: 'success', text: pagesText.saved}));
    },
  });
  const {stagedPages, selection, hasEdits, saving} = editor;

  const openPage = useCallback(
    ({id}) => {
      dispatch(goToPage(id));
      dispatch(panelClosed());
    },
    [dispatch],
  );

  function handleBack() {
    if (saving.isBusy) {
      saving.cancel();
    } else if (hasEdits) {
      setDialogName('leave');
    } else {
      leave();
    }
  }

  function handleDelete() {
    if (selection.ids.length === stagedPages.length) {
      showToast({tone: 'warning', text: pagesText.lastPage});
    } else {
      setDialogName('delete');
    }
  }

  const header = (
    <>
      {!canEdit && (
        <Banner tone="neutral" icon={Lock} text={pagesText.readOnly} />
      )}
      {canEdit && isSigned && (
        <Banner tone="warning" text={pagesText.signatureNotice} />
      )}
      {saving.error?.code !== 'cancelled' && (
        <ErrorBanner
          title={pagesText.saveFailedTitle}
          error={saving.error}
          messages={pagesErrors}
        />
      )}
    </>
  );

  return (
    <ModalLayer label={pagesText.title} onClose={handleBack}>
      <Screen
        title={pagesText.title}
        subtitle={(hasEdits ? pagesText.unsavedSubtitle : pagesText.pageCount)(
          stagedPages.length,
        )}
        header={header}
        isScrollable={false}
        contentStyle={saving.isBusy && styles.frozen}
        onBack={handleBack}
        actions={
          hasEdits && (
            <SaveActions
              isBusy={saving.isBusy}
              onDiscard={() => setDialogName('discard')}
              onSave={() =>
                isSigned ? setDialogName('signature') : saving.run()
              }
            />
          )
        }>
        <PageGrid
          stagedPages={stagedPages}
          selectedIds={selection.ids}
          currentId={currentId}
          revealedId={editor.revealedId ?? currentId}
          onPress={
            hasEdits || selection.ids.length > 0
              ? selection.togglePage
              : openPage
          }
          onToggle={canEdit ? selection.togglePage : undefined}
          onDrop={canEdit ? editor.dropPage : undefined}
        />
      </Screen>
      {saving.isBusy && (
        <SavingBar progress={saving.progress} onCancel={saving.cancel} />
      )}
      {canEdit && !saving.isBusy && (
        <PageToolbar
          editor={editor}
          onDelete={handleDelete}
          onInsertBlank={() => setDialogName('blank')}
          onInsertFromPdf={() => setDialogName('insert')}
        />
      )}
      <StatusBarBackground />
      <PageDialogs
        name={dialogName}
        documentId={documentId}
        editor={editor}
        onLeave={leave}
        onClose={() => setDialogName(null)}
      />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  frozen: {opacity: 0.5, pointerEvents: 'none'},
});
