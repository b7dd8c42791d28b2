import Layers from 'lucide-react-native/icons/layers';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import FieldScrollView from 'common/FieldScrollView';
import IconTile from 'common/IconTile';
import MarkupPreview from 'common/MarkupPreview';
import Panel from 'common/Panel';
import ReplyComposer from 'common/Replies/ReplyComposer';
import SegmentedControl from 'common/SegmentedControl';
import {useLayout} from 'hooks/useLayout';
import {detailsText} from 'localization/details';
import {getMarkupTitle, reviewText} from 'localization/review';
import {selectEditableSelection, selectSelection} from 'store/viewer/selectors';
import {panelClosed} from 'store/viewer/slice';
import {spacing} from 'theme';
import AccessNotice from './AccessNotice';
import DetailsTab from './DetailsTab';
import SelectionTab from './SelectionTab';
import StyleTab from './StyleTab';

const TABS = [
  {value: 'details', label: detailsText.detailsTab},
  {value: 'style', label: detailsText.styleTab},
];

function getHeading(selection) {
  const [markup] = selection;
  return selection.length === 1
    ? {
        title: getMarkupTitle(markup),
        subtitle: reviewText.byline(markup),
        leading: <MarkupPreview markup={markup} size={42} />,
      }
    : {
        title: detailsText.selectionTitle(selection.length),
        leading: <IconTile icon={Layers} tone="neutral" size={42} />,
      };
}

export default function DetailsPanel({documentId}) {
  const dispatch = useDispatch();
  const {isLandscape, isPortrait, isPhone} = useLayout();
  const selection = useSelector(
    state => selectSelection(state, documentId),
    shallowEqual,
  );
  const editable = useSelector(
    state => selectEditableSelection(state, documentId),
    shallowEqual,
  );
  const [chosenTab, setChosenTab] = useState('details');
  const scrollRef = useRef(null);

  const tab = editable.length > 0 ? chosenTab : 'details';
  const markup = selection.length === 1 ? selection[0] : null;

  function renderTab() {
    if (tab === 'style') {
      return <StyleTab documentId={documentId} markups={editable} />;
    }
    return markup ? (
      <DetailsTab
        documentId={documentId}
        markup={markup}
        isEditable={editable.length > 0}
      />
    ) : (
      <SelectionTab
        documentId={documentId}
        selection={selection}
        editable={editable}
      />
    );
  }

  const tabs = editable.length > 0 && (
    <SegmentedControl
      label={detailsText.tabs}
      options={TABS}
      value={tab}
      onChange={setChosenTab}
      style={isPortrait && styles.titleBarTabs}
    />
  );
  const composer = markup && tab === 'details' && (
    <ReplyComposer
      documentId={documentId}
      markupId={markup.id}
      onSent={() => scrollRef.current?.scrollToEnd()}
    />
  );

  // A docked panel is short, so only the side panel keeps both the tabs and the composer in rows of their own.
  return (
    <Panel
      {...getHeading(selection)}
      isScrollable={false}
      onClose={() => dispatch(panelClosed())}
      actions={isPortrait && tabs}
      header={isLandscape && tabs}
      footer={!isPhone && composer}>
      <FieldScrollView
        key={`${tab} ${markup?.id}`}
        ref={scrollRef}
        contentContainerStyle={styles.content}>
        {isPhone && tabs}
        <AccessNotice
          documentId={documentId}
          selection={selection}
          editableCount={editable.length}
        />
        {renderTab()}
        {isPhone && composer}
      </FieldScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  titleBarTabs: {width: 240, marginRight: spacing.sm},
  content: {gap: spacing.lg, paddingHorizontal: 20, paddingBottom: spacing.lg},
});
