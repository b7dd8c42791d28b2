import {useState} from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import Banner from 'common/Banner';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import IconButton from 'common/IconButton';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {
  connectionErrors,
  connectionsText,
  providerNames,
} from 'localization/connections';
import {saveSelections} from 'store/connections/thunks';
import {spacing} from 'theme';
import RemoteEntryList from './RemoteEntryList';
import {isPathChosen, setPathChosen} from './selectionDraft';

export default function BrowseDialog({connection, onClose}) {
  const dispatch = useDispatch();
  const [path, setPath] = useState([]);
  const [editedDraft, setEditedDraft] = useState(null);
  const {id, provider, selections, excludedIds} = connection;
  const draft = editedDraft ?? {selections, excludedIds, deselectedIds: []};

  const {run, isBusy, error} = useAsyncAction(async () => {
    await dispatch(saveSelections(id, draft));
    onClose();
  });

  return (
    <Dialog
      title={connectionsText.browseTitle}
      subtitle={[providerNames[provider], ...path.map(({name}) => name)].join(
        ' / ',
      )}
      width={560}
      height={600}
      isScrollable={false}
      hasUnsavedInput={Boolean(editedDraft)}
      leading={
        path.length > 0 && (
          <IconButton
            icon={ChevronLeft}
            label={connectionsText.parentDirectory}
            isOutlined
            onPress={() => setPath(path.slice(0, -1))}
          />
        )
      }
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {
          label: connectionsText.saveSelection,
          isBusy,
          isDisabled: !editedDraft,
          onPress: run,
        },
      ]}>
      <RemoteEntryList
        connectionId={id}
        directoryId={path.at(-1)?.id ?? null}
        isChosen={entry => isPathChosen(draft, [...path, entry])}
        onChoose={(entry, isChosen) =>
          setEditedDraft(setPathChosen(draft, [...path, entry], isChosen))
        }
        onOpen={entry => setPath([...path, entry])}
      />
      {selections.length > 0 && draft.deselectedIds.length > 0 && (
        <Banner text={connectionsText.deselectedNote} style={styles.banner} />
      )}
      <ErrorBanner
        error={error}
        messages={connectionErrors}
        style={styles.banner}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
