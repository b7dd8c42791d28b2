import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import LiveSession from 'components/SessionPanel/LiveSession';
import {useLayout} from 'hooks/useLayout';
import {usePdfWorkerStatus} from 'hooks/usePdfWorkerStatus';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {selectDocument} from 'store/documents/selectors';
import {selectIsAwaitingPdf} from 'store/pdf/source';
import {selectStructure} from 'store/records/selectors';
import {colors} from 'theme';
import FallbackView from './FallbackView';
import Header from './Header';
import OpeningState from './OpeningState';
import ToolRail from './ToolRail';
import {useToolRail} from './ToolRail/useToolRail';
import {useOpenDocument} from './useOpenDocument';
import Workspace from './Workspace';

function getHeaderMode(status, canMarkup) {
  if (status === 'ready') {
    return canMarkup ? 'editing' : 'viewOnly';
  }
  return status === 'opening' ? 'opening' : null;
}

function DocumentViewer({documentId, onBack}) {
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const opening = useOpenDocument(documentId);
  // Signing out empties the store before this screen unmounts.
  const isLoaded = useSelector(state =>
    Boolean(selectStructure(state, documentId)),
  );
  const isReady = opening.status === 'ready' && isLoaded;
  const hasWorker = usePdfWorkerStatus() !== 'unavailable';
  const showsTiles = useSelector(state =>
    selectIsAwaitingPdf(state, documentId),
  );
  const hasWorkspace = isReady && (hasWorker || showsTiles);
  const canMarkup = useSelector(
    state => hasWorkspace && selectDocumentAccess(state, documentId).canMarkup,
  );
  const rail = useToolRail(documentId, canMarkup);
  // Most documents open with tools, so the rail's width is reserved while opening.
  const hasRail = !isPhone && (canMarkup || opening.status === 'opening');

  return (
    <View style={[styles.screen, !hasRail && {paddingLeft: insets.left}]}>
      {hasRail && (
        <ToolRail rail={rail} canMarkup={canMarkup} onBack={onBack} />
      )}
      <View style={styles.main}>
        <Header
          documentId={documentId}
          mode={getHeaderMode(opening.status, canMarkup)}
          hasActions={hasWorkspace}
          onBack={hasRail ? undefined : onBack}
        />
        {!isReady && (
          <OpeningState
            documentId={documentId}
            opening={opening}
            onBack={onBack}
          />
        )}
        {isReady && !hasWorkspace && <FallbackView documentId={documentId} />}
        {hasWorkspace && (
          <Workspace
            documentId={documentId}
            rail={rail}
            canMarkup={canMarkup}
          />
        )}
        {isPhone && canMarkup && (
          <ToolRail isHorizontal rail={rail} canMarkup />
        )}
      </View>
    </View>
  );
}

/** The route's parameters are `{documentId}`; changing them switches the document in place. */
export default function Viewer({route, navigation}) {
  const {documentId} = route.params;
  // Sync removes a project file when the user loses access to it.
  const isRemoved = useSelector(
    state => Boolean(selectUser(state)) && !selectDocument(state, documentId),
  );

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  if (isRemoved) {
    return null;
  }
  return (
    <>
      <DocumentViewer
        key={documentId}
        documentId={documentId}
        onBack={navigation.goBack}
      />
      <LiveSession documentId={documentId} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.canvas},
  main: {flex: 1},
});
