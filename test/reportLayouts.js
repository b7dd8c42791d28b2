import {fireEvent, screen, waitFor} from '@testing-library/react-native';

export const WAIT_OPTIONS = {timeout: 30_000};

/** The test renderer lays nothing out, so this gives every measured view a tablet's size. */
function reportLayouts() {
  const layout = {x: 0, y: 0, width: 1000, height: 700};
  screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout,
  ).forEach(node =>
    fireEvent(node, 'layout', {nativeEvent: {layout}, persist() {}}),
  );
}

export const findAfterLayout = findElement =>
  waitFor(() => {
    reportLayouts();
    return findElement();
  }, WAIT_OPTIONS);
