import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import IconButton from 'common/IconButton';
import {toolsText} from 'localization/tools';
import {markupText} from 'localization/markup';
import {createTemplate} from 'markup/tools';
import {MY_TOOLS_SET} from 'store/toolSets/defaultSets';
import {MAX_NAME_LENGTH} from 'store/toolSets/limits';
import {selectCurrentPage} from 'store/viewer/selectors';
import ToolEditorDialog from './ToolEditorDialog';

export default function SaveToolButton({documentId, selection}) {
  const page = useSelector(state => selectCurrentPage(state, documentId));
  const [tool, setTool] = useState(null);
  const [markup] = selection;

  function openEditor() {
    const label =
      markup.subject.slice(0, MAX_NAME_LENGTH) ||
      markupText.typeNames[markup.type];
    setTool({label, template: createTemplate(markup, page)});
  }

  return (
    selection.length === 1 && (
      <>
        <IconButton
          icon={BriefcaseBusiness}
          size={20}
          label={toolsText.saveAsTool}
          onPress={openEditor}
        />
        {tool && (
          <ToolEditorDialog
            title={toolsText.saveAsTool}
            tool={tool}
            toolSet={MY_TOOLS_SET}
            onClose={() => setTool(null)}
          />
        )}
      </>
    )
  );
}
