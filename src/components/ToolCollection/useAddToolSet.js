import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import PromptDialog from 'common/PromptDialog';
import {showToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {toolsErrorText, toolsText} from 'localization/tools';
import {addToolSet} from 'store/toolSets/thunks';
import {pickAndImportToolSet} from 'store/toolSets/transfer';
import {showToolsError} from './showToolsError';

/** Returns the two ways to add a set, as Button or Menu item props, and the dialog that the caller must render. */
export function useAddToolSet() {
  const dispatch = useDispatch();
  const [isNaming, setIsNaming] = useState(false);
  const importSet = useAsyncAction(
    async () => {
      const toolSet = await dispatch(pickAndImportToolSet());
      showToast({text: toolsText.imported(toolSet)});
    },
    {onError: showToolsError},
  );

  return {
    createAction: {
      label: toolsText.newSet,
      icon: Plus,
      onPress: () => setIsNaming(true),
    },
    importAction: {
      label: toolsText.importSet,
      icon: Download,
      isBusy: importSet.isBusy,
      onPress: importSet.run,
    },
    dialog: isNaming && (
      <PromptDialog
        title={toolsText.newSet}
        submitLabel={commonText.create}
        errorMessages={toolsErrorText}
        onSubmit={name => dispatch(addToolSet({name}))}
        onClose={() => setIsNaming(false)}
      />
    ),
  };
}
