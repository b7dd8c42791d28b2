import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import BottomDock from 'components/Viewer/BottomDock';
import {useMeasuredSize} from 'components/Viewer/Sheet/useMeasuredSize';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {listText} from 'localization/markupsList';
import {selectListPreferences} from 'store/markupsList/selectors';
import {updateListPreferences} from 'store/markupsList/thunks';
import ListContent from './ListContent';

export default function MarkupsList({documentId, ...dockProps}) {
  const dispatchEdit = useEditDispatch();
  const heightFraction = useSelector(
    state => selectListPreferences(state, documentId).heightFraction,
  );
  const [size, measureSize] = useMeasuredSize();

  return (
    <BottomDock
      initialFraction={heightFraction}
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
