/** `maximum` wins when it is below `minimum`. A worklet, so that the Viewer's camera can call it on the UI thread. */
export function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
