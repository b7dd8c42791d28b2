import {useState} from 'react';
import {useSelector} from 'react-redux';
import {markupText} from 'localization/markup';
import {toolsText} from 'localization/tools';
import {createSymbolFromMarkups} from 'markup/symbols/createSymbolFromMarkups';
import {createTemplate} from 'markup/tools';
import {MY_SYMBOLS_SET, MY_TOOLS_SET} from 'store/toolSets/defaultSets';
import {createSymbolDraft} from 'store/toolSets/customSymbols';
import {MAX_NAME_LENGTH} from 'store/toolSets/limits';
import {
  selectCurrentCalibration,
  selectCurrentPage,
} from 'store/viewer/selectors';
import {showToolsError} from './showToolsError';
import ToolEditorDialog from './ToolEditorDialog';

/** Returns the two ways to keep `markups` for reuse, and the dialog that the caller must render. A tool is made from the first. */
export function useSaveMarkups(documentId, markups) {
  const page = useSelector(state => selectCurrentPage(state, documentId));
  const calibration = useSelector(state =>
    selectCurrentCalibration(state, documentId),
  );
  const [editorProps, setEditorProps] = useState(null);

  function saveAsTool() {
    const [markup] = markups;
    const label =
      markup.subject.slice(0, MAX_NAME_LENGTH) ||
      markupText.typeNames[markup.type];
    setEditorProps({
      title: toolsText.saveAsTool,
      tool: {label, template: createTemplate(markup, page)},
      toolSet: MY_TOOLS_SET,
    });
  }

  function saveAsSymbol() {
    try {
      const content = createSymbolFromMarkups(markups, {page, calibration});
      setEditorProps({
        title: toolsText.saveAsSymbol,
        tool: createSymbolDraft(toolsText.customSymbol, content),
        toolSet: MY_SYMBOLS_SET,
      });
    } catch (error) {
      showToolsError(error);
    }
  }

  return {
    saveAsTool,
    saveAsSymbol,
    dialog: editorProps && (
      <ToolEditorDialog {...editorProps} onClose={() => setEditorProps(null)} />
    ),
  };
}
