import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {viewerText} from 'localization/viewer';
import {selectPages} from 'store/records/selectors';
import {selectCurrentPage} from 'store/viewer/selectors';
import {goToPage} from 'store/viewer/thunks';
import {sizes, spacing} from 'theme';
import GoToPageDialog from './GoToPageDialog';
import FloatingBar from './Sheet/FloatingBar';

export default function PageNavigator({documentId}) {
  const dispatch = useDispatch();
  const pages = useSelector(state => selectPages(state, documentId));
  const page = useSelector(state => selectCurrentPage(state, documentId));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (pages.length === 1) {
    return null;
  }
  const pageIndex = pages.indexOf(page);
  const hasOwnLabel = page.label !== String(pageIndex + 1);
  const showPage = index => dispatch(goToPage(pages[index].id));

  return (
    <FloatingBar label={viewerText.pageNavigator} style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        size={18}
        label={viewerText.previousPage}
        isDisabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <Touchable
        aria-label={viewerText.goToPage}
        onPress={() => setIsDialogOpen(true)}
        style={styles.position}>
        {hasOwnLabel && (
          <Text weight="semibold" numberOfLines={1} style={styles.label}>
            {page.label}
          </Text>
        )}
        <Text isSecondary={hasOwnLabel}>
          {viewerText.pagePosition(pageIndex + 1, pages.length)}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        size={18}
        label={viewerText.nextPage}
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => showPage(pageIndex + 1)}
      />
      {isDialogOpen && (
        <GoToPageDialog
          pages={pages}
          currentIndex={pageIndex}
          onChoose={showPage}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 0,
  },
  position: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {maxWidth: 110},
});
