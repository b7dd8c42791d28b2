import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import IconButton from 'common/IconButton';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {selectDocumentAccess} from 'store/documents/access';
import {colors, sizes, spacing} from 'theme';
import RegisteredComponents from '../RegisteredComponents';
import {
  HEADER_ACTIONS,
  HEADER_PRIMARY_ACTIONS,
  HEADER_STATUS_ITEMS,
} from '../registries/headerActions';
import HistoryButtons from './HistoryButtons';
import Title from './Title';

/** One row on a tablet; on a phone the actions have a row of their own. */
export default function Header({documentId, mode, hasActions, onBack}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const {canSave, canPrint} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const renderRegistry = registry =>
    hasActions && (
      <RegisteredComponents registry={registry} documentId={documentId} />
    );
  const divider = hasActions && <View style={styles.divider} />;

  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top, paddingRight: insets.right},
      ]}>
      <View
        style={
          isPhone
            ? styles.phoneRow
            : [styles.tabletRow, onBack && styles.rowWithBack]
        }>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={commonText.back}
            onPress={onBack}
          />
        )}
        <Title documentId={documentId} mode={mode} />
        {renderRegistry(HEADER_STATUS_ITEMS)}
        {mode === 'editing' && <HistoryButtons documentId={documentId} />}
        {!isPhone && (
          <>
            {mode === 'editing' && divider}
            {renderRegistry(HEADER_ACTIONS)}
            {(canSave || canPrint) && divider}
            {renderRegistry(HEADER_PRIMARY_ACTIONS)}
          </>
        )}
      </View>
      {isPhone && (hasActions || mode === 'opening') && (
        <View style={styles.actionRow}>
          {renderRegistry(HEADER_ACTIONS)}
          {renderRegistry(HEADER_PRIMARY_ACTIONS)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabletRow: {
    minHeight: 63,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 20,
    paddingRight: spacing.md,
  },
  rowWithBack: {paddingLeft: spacing.sm},
  phoneRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  actionRow: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  divider: {
    width: 1,
    height: 26,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.border,
  },
});
