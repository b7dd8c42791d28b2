import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import BottomDock from 'components/Viewer/BottomDock';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {useLayout} from 'hooks/useLayout';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {listText} from 'localization/markupsList';
import {selectListPreferences} from 'store/markupsList/selectors';
import {updateListPreferences} from 'store/markupsList/thunks';
import ListContent from './ListContent';

const DEFAULT_HEIGHT_FRACTIONS = {landscape: 0.46, portrait: 0.4, phone: 0.58};

export default function MarkupsList({documentId, ...dockProps}) {
  const dispatchEdit = useEditDispatch();
  const heightFraction = useSelector(
    state => selectListPreferences(state, documentId).heightFraction,
  );
  const {layout} = useLayout();
  const [size, measureSize] = useMeasuredSize();

  return (
    <BottomDock
      initialFraction={heightFraction ?? DEFAULT_HEIGHT_FRACTIONS[layout]}
      onResized={fraction =>
        dispatchEdit(
          updateListPreferences(documentId, {heightFraction: fraction}),
        )
      }
      {...dockProps}>
      <View
        role="region"
        aria-label={listText.region}
        onLayout={measureSize}
        style={styles.region}>
        {size && <ListContent documentId={documentId} width={size.width} />}
      </View>
    </BottomDock>
  );
}

const styles = StyleSheet.create({
  region: {flex: 1},
});
