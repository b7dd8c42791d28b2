import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import {useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {toolsErrorText, toolsText} from 'localization/tools';
import {selectDocumentAccess} from 'store/documents/access';
import {startSymbolDraft, startToolDraft} from 'store/toolSets/drafts';

/** Saves one selected markup as a tool, and several as a symbol. */
export default function SaveToolButton({documentId, selection}) {
  const dispatchEdit = useEditDispatch();
  // A tool can be exported, with its image or shapes.
  const canSave = useSelector(
    state => selectDocumentAccess(state, documentId).canSave,
  );
  if (!canSave) {
    return null;
  }

  const markups = selection.filter(markup => !markup.isForeign);
  const isSingle = markups.length === 1;

  function startDraft() {
    const thunk = isSingle
      ? startToolDraft(documentId, markups[0])
      : startSymbolDraft(documentId, markups);
    dispatchEdit(thunk, toolsErrorText);
  }

  return (
    <IconButton
      icon={BriefcaseBusiness}
      size={20}
      label={isSingle ? toolsText.saveAsTool : toolsText.saveAsSymbol}
      onPress={startDraft}
    />
  );
}
