import Plus from 'lucide-react-native/icons/plus';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import {toolsText} from 'localization/tools';

/** `addSet` is the result of `useAddToolSet`. */
export default function AddSetMenu({addSet, isPrimary}) {
  return (
    <Menu
      items={[addSet.createAction, addSet.importAction]}
      renderTrigger={openMenu => (
        <IconButton
          icon={Plus}
          label={toolsText.addSet}
          isPrimary={isPrimary}
          isDisabled={addSet.importAction.isBusy}
          onPress={openMenu}
        />
      )}
    />
  );
}
