import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useSelector} from 'react-redux';
import Dialog from 'common/Dialog';
import IconButton from 'common/IconButton';
import PasswordDialog from 'common/PasswordDialog';
import {commonText} from 'localization/common';
import {pagesErrors, pagesText} from 'localization/pages';
import {stageCopies, stagePages} from 'store/pages/stagedPages';
import {selectPages} from 'store/records/selectors';
import {spacing} from 'theme';
import PageGrid from './PageGrid';
import SourceList from './SourceList';
import {usePageSelection} from './usePageSelection';
import {useSourceChoice} from './useSourceChoice';

/** Two steps in one dialog: choose a PDF, then its pages. */
export default function InsertPagesDialog({
  documentId,
  openSource,
  onInsert,
  onClose,
}) {
  const choice = useSourceChoice(documentId, openSource);
  const {source, locked} = choice;
  const pages = useSelector(state => selectPages(state, source?.id));
  const stagedPages = useMemo(
    () => stagePages(source?.id, pages),
    [source, pages],
  );
  const selection = usePageSelection(stagedPages);
  const isEmpty = selection.ids.length === 0;

  function handleInsert() {
    onInsert(
      stageCopies(
        source.id,
        pages.filter(({id}) => selection.ids.includes(id)),
      ),
    );
    onClose();
  }

  const pageStepProps = source && {
    title: source.name,
    subtitle: pagesText.choosePages,
    leading: (
      <IconButton
        icon={ChevronLeft}
        label={commonText.back}
        isOutlined
        onPress={choice.clearSource}
      />
    ),
    actions: [
      {
        label: isEmpty ? pagesText.selectAll : pagesText.selectNone,
        variant: 'secondary',
        onPress: isEmpty ? selection.selectAll : () => selection.setIds([]),
      },
      {
        label: pagesText.insertCount(selection.ids.length),
        isDisabled: isEmpty,
        onPress: handleInsert,
      },
    ],
  };

  return (
    <Dialog
      title={pagesText.sourceTitle}
      width={720}
      height={660}
      isScrollable={false}
      contentStyle={styles.content}
      onClose={onClose}
      {...pageStepProps}>
      {source ? (
        <PageGrid
          stagedPages={stagedPages}
          selectedIds={selection.ids}
          onPress={selection.togglePage}
          onToggle={selection.togglePage}
        />
      ) : (
        <SourceList documentId={documentId} choice={choice} />
      )}
      {locked && (
        <PasswordDialog
          name={locked.name}
          errorMessages={pagesErrors}
          onSubmit={choice.unlock}
          onClose={choice.closePasswordPrompt}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: {flexBasis: 0, paddingHorizontal: 20, paddingBottom: spacing.sm},
});
