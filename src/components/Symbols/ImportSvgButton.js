import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import IconButton from 'common/IconButton';
import {showToolsError} from 'components/ToolCollection/showToolsError';
import ToolEditorDialog from 'components/ToolCollection/ToolEditorDialog';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {toolsText} from 'localization/tools';
import {pickSvgSymbol} from 'store/toolSets/customSymbols';
import {MY_SYMBOLS_SET} from 'store/toolSets/defaultSets';

export default function ImportSvgButton({onSaved}) {
  const dispatch = useDispatch();
  const [tool, setTool] = useState(null);
  const {run, isBusy} = useAsyncAction(
    async () => setTool(await dispatch(pickSvgSymbol())),
    {onError: showToolsError},
  );

  return (
    <>
      <IconButton
        icon={FileUp}
        size={20}
        label={toolsText.importSvg}
        isDisabled={isBusy}
        onPress={run}
      />
      {tool && (
        <ToolEditorDialog
          title={toolsText.newSymbol}
          tool={tool}
          toolSet={MY_SYMBOLS_SET}
          onSaved={onSaved}
          onClose={() => setTool(null)}
        />
      )}
    </>
  );
}
