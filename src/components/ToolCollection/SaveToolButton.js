import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import IconButton from 'common/IconButton';
import {toolsText} from 'localization/tools';
import {useSaveMarkups} from './useSaveMarkups';

/** Saves one selected markup as a tool, and several as a symbol. */
export default function SaveToolButton({documentId, selection}) {
  const markups = selection.filter(markup => !markup.isForeign);
  const {saveAsTool, saveAsSymbol, dialog} = useSaveMarkups(
    documentId,
    markups,
  );
  const isSingle = markups.length === 1;

  return (
    <>
      <IconButton
        icon={BriefcaseBusiness}
        size={20}
        label={isSingle ? toolsText.saveAsTool : toolsText.saveAsSymbol}
        onPress={isSingle ? saveAsTool : saveAsSymbol}
      />
      {dialog}
    </>
  );
}
