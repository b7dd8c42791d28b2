import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button';
import IconTile from 'common/IconTile';
import ListRow from 'common/ListRow';
import {connectionErrors, connectionsText} from 'localization/connections';
import {describeError} from 'localization/errors';
import {PASSWORD_ERROR_CODES} from 'store/pdf/source';
import {
  getSyncState,
  hasSyncProblem,
  selectLinkedDocuments,
} from 'store/storageSync/status';
import {colors, spacing} from 'theme';
import {getSyncBadge} from './appearance';
import SyncPasswordDialog from './SyncPasswordDialog';
import SyncProblemDialog from './SyncProblemDialog';

const COLLAPSED_COUNT = 4;

function describeDocumentProblem(document) {
  const syncState = getSyncState(document);
  return {
    name: document.name,
    syncState,
    message:
      syncState === 'conflict'
        ? connectionsText.conflictSummary
        : describeError({code: document.remote.errorCode}, connectionErrors),
    dialog: {Dialog: SyncProblemDialog, entry: document},
  };
}

/** A failure without a document: a file that could not be downloaded, or a directory. */
function describeFailure({name, code}, connectionId) {
  return {
    name,
    syncState: 'error',
    message: describeError({code}, connectionErrors),
    dialog: PASSWORD_ERROR_CODES.includes(code) && {
      Dialog: SyncPasswordDialog,
      connectionId,
      fileName: name,
    },
  };
}

export default function ProblemList({connection, onOpenDialog}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const documents = useSelector(state =>
    selectLinkedDocuments(state, connection.id),
  );
  const problems = [
    ...documents.filter(hasSyncProblem).map(describeDocumentProblem),
    ...connection.failures
      .filter(failure => !failure.documentId)
      .map(failure => describeFailure(failure, connection.id)),
  ];
  const visibleProblems = isExpanded
    ? problems
    : problems.slice(0, COLLAPSED_COUNT);

  if (problems.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      {visibleProblems.map(({name, syncState, message, dialog}, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={message}
          leading={
            <IconTile
              icon={getSyncBadge(syncState).icon}
              tone="error"
              size={36}
            />
          }
          trailing={
            dialog && (
              <Button
                variant="secondary"
                label={connectionsText.resolve}
                aria-label={connectionsText.resolveFile(name)}
                onPress={() => onOpenDialog(dialog)}
              />
            )
          }
          style={styles.row}
        />
      ))}
      {visibleProblems.length < problems.length && (
        <Button
          variant="ghost"
          label={connectionsText.showAllProblems(problems.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border},
  row: {marginLeft: -spacing.sm},
});
