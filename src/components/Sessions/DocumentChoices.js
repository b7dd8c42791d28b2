import {useSelector} from 'react-redux';
import Checkbox from 'common/Checkbox';
import EmptyState from 'common/EmptyState';
import SectionLabel from 'common/SectionLabel';
import {getStatusBadge} from 'components/Projects/statusBadges';
import {sessionsText} from 'localization/sessions';
import {selectUser} from 'store/account/selectors';
import {
  selectAddableDocuments,
  selectProjectFiles,
} from 'store/projects/selectors';
import {getFileStatus} from 'store/projectSync/status';

function describeFile(file, userId) {
  const status = getFileStatus(file);
  if (status.name === 'online') {
    return {
      description: [
        ...file.directoryNames,
        sessionsText.sheetCount(file.pageIds.length),
      ].join(' / '),
    };
  }
  return {
    isLocked: true,
    description:
      file.lock.holderId === userId
        ? sessionsText.checkInFirst
        : getStatusBadge(status).label,
  };
}

/** Checkboxes for a project's free files and the PDFs on this device. `localDescription` says what happens to the latter. */
export default function DocumentChoices({
  projectId,
  selectedIds,
  onChange,
  localDescription,
}) {
  const userId = useSelector(state => selectUser(state)?.id);
  const files =
    useSelector(state => selectProjectFiles(state, projectId)) ?? [];
  const documents = useSelector(selectAddableDocuments);

  function renderChoice({id, name}, {description, isLocked}) {
    const isSelected = selectedIds.includes(id);
    return (
      <Checkbox
        key={id}
        label={name}
        description={description}
        isDisabled={isLocked && !isSelected}
        value={isSelected}
        onChange={() =>
          onChange(
            isSelected
              ? selectedIds.filter(selectedId => selectedId !== id)
              : [...selectedIds, id],
          )
        }
      />
    );
  }

  if (files.length + documents.length === 0) {
    return (
      <EmptyState
        isCompact
        title={sessionsText.noDocumentsTitle}
        message={sessionsText.noDocumentsMessage}
      />
    );
  }
  return (
    <>
      {files.length > 0 && (
        <SectionLabel>{sessionsText.inProject}</SectionLabel>
      )}
      {files.map(file => renderChoice(file, describeFile(file, userId)))}
      {documents.length > 0 && (
        <SectionLabel>{sessionsText.onDevice}</SectionLabel>
      )}
      {documents.map(document =>
        renderChoice(document, {description: localDescription}),
      )}
    </>
  );
}
