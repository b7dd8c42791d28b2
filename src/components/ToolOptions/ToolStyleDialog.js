import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Dialog from 'common/Dialog';
import LivePreview from 'common/MarkupPreview/LivePreview';
import StyleEditor from 'common/StyleEditor';
import ToolEditorDialog from 'components/ToolCollection/ToolEditorDialog';
import {commonText} from 'localization/common';
import {toolsText} from 'localization/tools';
import {templateSchema} from 'markup/schemas';
import {changeActiveToolStyle} from 'store/tools/thunks';
import {MY_TOOLS_SET} from 'store/toolSets/defaultSets';

/** Every style option of the active tool. Changes apply at once. */
export default function ToolStyleDialog({tool, onClose}) {
  const dispatch = useDispatch();
  const [step, setStep] = useState('style');
  const {label, template} = tool;

  if (step === 'save') {
    return (
      <ToolEditorDialog
        title={toolsText.saveAsTool}
        tool={{label, template}}
        toolSet={MY_TOOLS_SET}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={toolsText.toolStyle(label)}
      isVisible={step === 'style'}
      onClose={onClose}
      onClosed={() => setStep('save')}
      header={<LivePreview tool={tool} />}
      actions={[
        templateSchema.safeParse(template).success && {
          label: toolsText.saveAsTool,
          icon: BriefcaseBusiness,
          variant: 'secondary',
          onPress: () => setStep('closing'),
        },
        {label: commonText.done, onPress: onClose},
      ]}>
      <StyleEditor
        items={[template]}
        onChange={patch => dispatch(changeActiveToolStyle(patch))}
      />
    </Dialog>
  );
}
