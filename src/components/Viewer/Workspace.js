import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLayout} from 'hooks/useLayout';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {selectCurrentPage} from 'store/viewer/selectors';
import PageSheet from './PageSheet';
import PanelHost from './PanelHost';
import RegisteredComponents from './RegisteredComponents';
import {OVERLAYS} from './registries/overlays';
import VariantFlyout from './ToolRail/VariantFlyout';

/** The area below the header: the sheet, and over it the panels and floating controls. */
export default function Workspace({documentId, rail, canMarkup}) {
  const {isPhone} = useLayout();
  const page = useSelector(state => selectCurrentPage(state, documentId));
  const [size, measureSize] = useMeasuredSize();
  const [visibleSize, measureVisibleSize] = useMeasuredSize();
  const [top, setTop] = useState(0);

  function handleLayout(event) {
    measureSize(event);
    setTop(event.nativeEvent.layout.y);
  }

  return (
    <View onLayout={handleLayout} style={styles.workspace}>
      {size && visibleSize && (
        <View style={styles.sheetFrame}>
          <View style={[styles.sheet, {width: size.width}]}>
            <PageSheet
              key={`${page.id} ${page.contentId} ${page.rotation}`}
              documentId={documentId}
              page={page}
              size={size}
              visibleSize={visibleSize}
              onTouch={rail.closeFlyout}
            />
          </View>
        </View>
      )}
      <PanelHost
        documentId={documentId}
        hasToolStrip={isPhone && canMarkup}
        areaTop={top}
        areaHeight={size?.height ?? 0}
        onVisibleAreaLayout={measureVisibleSize}>
        <RegisteredComponents registry={OVERLAYS} documentId={documentId} />
        {rail.flyout && canMarkup && (
          <VariantFlyout
            rail={rail}
            isAboveStrip={isPhone}
            areaTop={top}
            areaHeight={visibleSize.height}
          />
        )}
      </PanelHost>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: {flex: 1},
  sheetFrame: {position: 'absolute', inset: 0, overflow: 'hidden'},
  // Anchored on the right, so that the tool rail does not displace it before the camera has the new size.
  sheet: {position: 'absolute', top: 0, right: 0, bottom: 0},
});
