import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {commonText} from 'localization/common';
import {describeError} from 'localization/errors';
import {createValueStore} from './createValueStore';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

let activeToast = null;
const latestPresentation = createValueStore(0);

/** The library cannot hide a toast in a host below the top one, so each host checks that its toast is the latest. */
export function useLatestPresentationId() {
  return useSyncExternalStore(
    latestPresentation.subscribe,
    latestPresentation.getValue,
  );
}

/** Shows the active toast in the top host, which changes when a modal unmounts. */
export function presentActiveToast() {
  const toast = activeToast;
  if (!toast) {
    return;
  }
  const presentationId = latestPresentation.getValue() + 1;
  latestPresentation.setValue(presentationId);
  Toast.show({
    type: 'message',
    props: {...toast, presentationId},
    visibilityTime:
      toast.action || toast.tone === 'error'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS,
    onHide: () => {
      if (activeToast === toast) {
        activeToast = null;
      }
    },
  });
}

/** `action` is `{label, onPress}`; `onUndo` is shorthand for an Undo action. */
export function showToast({
  text,
  tone = 'success',
  onUndo,
  action = onUndo && {label: commonText.undo, onPress: onUndo},
}) {
  activeToast = {text, tone, action};
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(text);
}

/** Shows the sentence for `error.code`. A cancellation is the user's own act and shows nothing. */
export function showErrorToast(error, domainMessages) {
  if (error.code !== 'cancelled') {
    showToast({tone: 'error', text: describeError(error, domainMessages)});
  }
}
