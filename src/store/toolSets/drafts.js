import {markupText} from 'localization/markup';
import {toolsText} from 'localization/tools';
import {createSymbolFromMarkups} from 'markup/symbols/createSymbolFromMarkups';
import {createTemplate} from 'markup/tools';
import {
  selectCurrentCalibration,
  selectCurrentPage,
} from 'store/viewer/selectors';
import {createSymbolDraft} from './customSymbols';
import {MY_SYMBOLS_SET, MY_TOOLS_SET} from './defaultSets';
import {MAX_NAME_LENGTH} from './limits';
import {toolDraftChanged} from './slice';

export const startToolDraft = (documentId, markup) => (dispatch, getState) => {
  const label =
    markup.subject.slice(0, MAX_NAME_LENGTH) ||
    markupText.typeNames[markup.type];
  const template = createTemplate(
    markup,
    selectCurrentPage(getState(), documentId),
  );
  dispatch(
    toolDraftChanged({
      title: toolsText.saveAsTool,
      tool: {label, template},
      toolSet: MY_TOOLS_SET,
    }),
  );
};

/** Throws SymbolError when `markups` cannot be a symbol. */
export const startSymbolDraft =
  (documentId, markups) => (dispatch, getState) => {
    const content = createSymbolFromMarkups(markups, {
      page: selectCurrentPage(getState(), documentId),
      calibration: selectCurrentCalibration(getState(), documentId),
    });
    const tool = createSymbolDraft(toolsText.customSymbol, content);
    dispatch(
      toolDraftChanged({
        title: toolsText.saveAsSymbol,
        tool,
        toolSet: MY_SYMBOLS_SET,
      }),
    );
  };
