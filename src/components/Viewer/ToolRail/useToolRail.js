import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {panelClosed, panelOpened, toolChosen} from 'store/viewer/slice';
import {
  PINNED_RAIL_ENTRIES,
  RAIL_ENTRIES,
  SELECT_ENTRY,
} from '../registries/railEntries';
import {useEditDispatch} from '../useEditDispatch';

const ENTRIES = [SELECT_ENTRY, ...RAIL_ENTRIES, ...PINNED_RAIL_ENTRIES];

function selectActiveVariantId({viewer}) {
  return viewer.tool?.id ?? (viewer.isMultiSelect ? 'multiSelect' : 'select');
}

function selectActiveEntry(state) {
  const {tool, panel} = state.viewer;
  const variantId = selectActiveVariantId(state);
  const panelEntry = ENTRIES.find(entry => entry.panel === panel);
  const toolEntry = ENTRIES.find(
    entry =>
      entry.variants?.some(variant => variant.id === variantId) ||
      entry.toolTypes?.includes(tool?.template.type),
  );
  return panelEntry ?? toolEntry ?? PINNED_RAIL_ENTRIES[0];
}

/** `flyout` is null or `{entry, centerY}`, the entry whose variants are listed and its position in the window. */
export function useToolRail(documentId, canMarkup) {
  const dispatch = useDispatch();
  const dispatchEdit = useEditDispatch();
  const activeEntry = useSelector(selectActiveEntry);
  const activeVariantId = useSelector(selectActiveVariantId);
  const toolType = useSelector(state => state.viewer.tool?.template.type);
  const isEntryPanelOpen = useSelector(
    state => state.viewer.panel === activeEntry?.panel,
  );
  const [flyout, setFlyout] = useState(null);
  const [lastVariants, setLastVariants] = useState(() => new Map());
  const closeFlyout = useCallback(() => setFlyout(null), []);

  // A session's host or a lock can withdraw the permission while a tool is in use.
  useEffect(() => {
    if (!canMarkup) {
      dispatch(toolChosen(null));
      if (isEntryPanelOpen) {
        dispatch(panelClosed());
      }
    }
  }, [dispatch, canMarkup, isEntryPanelOpen]);

  function activateVariant(variant) {
    if (isEntryPanelOpen) {
      dispatch(panelClosed());
    }
    dispatchEdit(variant.choose({documentId}), variant.errorMessages);
  }

  function pressEntry(entry, centerY) {
    if (entry.panel) {
      closeFlyout();
      const isOpen = entry === activeEntry && isEntryPanelOpen;
      dispatch(isOpen ? panelClosed() : panelOpened(entry.panel));
      // The rail now highlights this entry, so a tap must not draw with another entry's tool.
      if (entry.toolTypes && !entry.toolTypes.includes(toolType)) {
        dispatch(toolChosen(null));
      }
      return;
    }
    const isReturnToSelect = entry === SELECT_ENTRY && entry !== activeEntry;
    const showsFlyout =
      entry.variants.length > 1 && flyout?.entry !== entry && !isReturnToSelect;
    setFlyout(showsFlyout ? {entry, centerY} : null);
    if (!entry.asksForVariant) {
      activateVariant(lastVariants.get(entry) ?? entry.variants[0]);
    }
  }

  function pressVariant(variant) {
    if (!variant.isTransient) {
      setLastVariants(new Map(lastVariants).set(flyout.entry, variant));
    }
    closeFlyout();
    activateVariant(variant);
  }

  return {
    activeEntry,
    activeVariantId,
    flyout,
    pressEntry,
    pressVariant,
    closeFlyout,
  };
}
