import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import Panel from 'common/Panel';
import {usePanelToolChoice} from 'common/ToolGrid/usePanelToolChoice';
import {commonText} from 'localization/common';
import {toolsText} from 'localization/tools';
import {panelClosed} from 'store/viewer/slice';
import AddSetMenu from './AddSetMenu';
import ToolSetList from './ToolSetList';
import {useAddToolSet} from './useAddToolSet';

export default function MyToolsPanel() {
  const dispatch = useDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const addSet = useAddToolSet();
  const getTileProps = usePanelToolChoice();

  return (
    <Panel
      title={toolsText.myTools}
      subtitle={isEditing ? toolsText.editHint : undefined}
      isScrollable={false}
      onClose={() => dispatch(panelClosed())}
      actions={
        <>
          <Button
            variant={isEditing ? 'tinted' : 'ghost'}
            label={isEditing ? commonText.done : toolsText.edit}
            onPress={() => setIsEditing(!isEditing)}
          />
          <AddSetMenu addSet={addSet} />
        </>
      }>
      <ToolSetList
        isCompact
        addSet={addSet}
        getTileProps={isEditing ? undefined : getTileProps}
      />
    </Panel>
  );
}
