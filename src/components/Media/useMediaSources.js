import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {showErrorToast, showToast} from 'common/Toast';
import {describeRefusals, mediaErrors, mediaText} from 'localization/media';
import {createDocumentItem, pickItems} from 'store/media/sources';
import {ALL_KINDS} from 'store/media/thunks';
import DocumentChooser from './DocumentChooser';
import PermissionDialog from './PermissionDialog';
import {SOURCE_ICONS} from './sourceIcons';

/**
 * Picks media from any source and reports every failure. `onItems(items, context)` resolves the
 * refusals, where `context` is the second argument of `openSource`. `getDestination(context)` returns
 * the `destination` of `pickItems`. Render `dialog` in the caller.
 */
export function useMediaSources({
  kinds = ALL_KINDS,
  allowMultiple = true,
  getDestination,
  onItems,
}) {
  const dispatch = useDispatch();
  const [deniedCode, setDeniedCode] = useState(null);
  const [chooserRequest, setChooserRequest] = useState(null);

  async function addItems(getItems, context) {
    try {
      const items = await getItems();
      const refusals = items.length > 0 ? await onItems(items, context) : [];
      if (refusals.length > 0) {
        showToast({tone: 'error', text: describeRefusals(refusals)});
      }
    } catch (error) {
      if (mediaText.permissions[error.code]) {
        setDeniedCode(error.code);
      } else {
        showErrorToast(error, mediaErrors);
      }
    }
  }

  async function openSource(source, context) {
    if (source === 'documents') {
      setChooserRequest({context});
    } else {
      const options = {
        kinds,
        allowMultiple,
        destination: getDestination(context),
      };
      await addItems(() => dispatch(pickItems(source, options)), context);
    }
  }

  function handleChoose(documents) {
    setChooserRequest(null);
    addItems(() => documents.map(createDocumentItem), chooserRequest.context);
  }

  const menuItems = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    key: source,
    icon,
    label: mediaText.sources[source],
    description: source === 'video' ? mediaText.videoLimit : undefined,
    hasDivider: source === 'library',
    onPress: () => openSource(source),
  }));

  const dialog = (
    <>
      {deniedCode && (
        <PermissionDialog
          code={deniedCode}
          onClose={() => setDeniedCode(null)}
        />
      )}
      {chooserRequest && (
        <DocumentChooser
          kinds={kinds}
          allowMultiple={allowMultiple}
          onChoose={handleChoose}
          onClose={() => setChooserRequest(null)}
        />
      )}
    </>
  );

  return {openSource, menuItems, dialog};
}
