import {useState} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useReservedToastClearance} from 'common/Toast';
import MarkupsList from 'components/MarkupsList';
import {useBackHandler} from 'hooks/useBackHandler';
import {useLayout} from 'hooks/useLayout';
import {SESSION_PANEL} from 'store/sessions/watchLiveSession';
import {selectSelection} from 'store/viewer/selectors';
import {DETAILS_PANEL, listToggled, panelClosed} from 'store/viewer/slice';
import {colors, sizes} from 'theme';
import BottomDock from './BottomDock';
import {PANELS} from './registries/panels';

const MIN_SHEET_HEIGHT = 96;
// A phone stacks the sheet's corner bar above the page control.
const PHONE_CORNER_BAR_HEIGHT = 44;
// At the usual height, a phone's chat shows one message.
const PHONE_SESSION_DOCK_FRACTION = 0.64;

function selectShownPanel(state, documentId) {
  const {panel} = state.viewer;
  // Undo, a deletion or a page change can remove the selection that the details describe.
  const isStale =
    panel === DETAILS_PANEL && selectSelection(state, documentId).length === 0;
  return isStale ? null : panel;
}

/**
 * Lays the panels over the sheet, so that opening one never moves or redraws the drawing.
 * `children` fill the part that stays uncovered, which `onVisibleAreaLayout` reports.
 */
export default function PanelHost({
  documentId,
  hasToolStrip,
  areaTop,
  areaHeight,
  onVisibleAreaLayout,
  children,
}) {
  const dispatch = useDispatch();
  const {isLandscape, isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const panelName = useSelector(state => selectShownPanel(state, documentId));
  const isListOpen = useSelector(state => state.viewer.isListOpen);
  useBackHandler(panelName !== null || isListOpen, () =>
    dispatch(panelName ? panelClosed() : listToggled()),
  );

  const {height: windowHeight} = useWindowDimensions();
  const [visibleHeight, setVisibleHeight] = useState(0);
  const coveredHeight =
    visibleHeight > 0 ? windowHeight - areaTop - visibleHeight : 0;
  useReservedToastClearance(
    coveredHeight + (isPhone ? PHONE_CORNER_BAR_HEIGHT : 0),
  );

  function handleVisibleAreaLayout(event) {
    setVisibleHeight(event.nativeEvent.layout.height);
    onVisibleAreaLayout(event);
  }

  const Panel = PANELS[panelName];
  const SidePanel = isLandscape ? Panel : null;
  const DockedPanel = isLandscape ? null : Panel;
  const showsList = isListOpen && !DockedPanel;
  const bottomInset = hasToolStrip ? 0 : insets.bottom;
  const dockFraction =
    isPhone && panelName === SESSION_PANEL
      ? PHONE_SESSION_DOCK_FRACTION
      : undefined;
  const dockProps = {areaHeight, isRounded: isPhone, bottomInset};

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={areaTop}
      style={styles.host}>
      <View style={styles.column}>
        <View
          testID="visible-sheet-area"
          onLayout={handleVisibleAreaLayout}
          style={[
            styles.visibleArea,
            !DockedPanel && !showsList && {marginBottom: bottomInset},
          ]}>
          {children}
        </View>
        {showsList && <MarkupsList documentId={documentId} {...dockProps} />}
        {DockedPanel && (
          <BottomDock
            key={dockFraction}
            initialFraction={dockFraction}
            {...dockProps}>
            <DockedPanel documentId={documentId} />
          </BottomDock>
        )}
      </View>
      {SidePanel && (
        <View
          style={[
            styles.sidePanel,
            {
              width: sizes.panel + insets.right,
              paddingRight: insets.right,
              paddingBottom: bottomInset,
            },
          ]}>
          <SidePanel documentId={documentId} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {flex: 1, flexDirection: 'row', pointerEvents: 'box-none'},
  column: {flex: 1, pointerEvents: 'box-none'},
  visibleArea: {
    flex: 1,
    minHeight: MIN_SHEET_HEIGHT,
    pointerEvents: 'box-none',
  },
  sidePanel: {
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
