import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {AppError} from 'services/errors';
import ConfirmDialog from './ConfirmDialog';
import Dialog from './Dialog';
import MenuPopover from './Menu/MenuPopover';
import {showToast, ToastHost} from './Toast';

const INSETS = {top: 24, right: 0, bottom: 20, left: 0};

function Root({children}) {
  return (
    <SafeAreaInsetsContext.Provider value={INSETS}>
      <ToastHost />
      {children}
    </SafeAreaInsetsContext.Provider>
  );
}

beforeEach(() => jest.useFakeTimers());

test('a menu runs its action once, after the modal is gone', () => {
  const onPress = jest.fn();
  render(
    <MenuPopover
      anchor={{x: 10, y: 10, width: 44, height: 44}}
      items={[{label: 'Rename', onPress}]}
      onClosed={jest.fn()}
    />,
    {wrapper: Root},
  );

  fireEvent.press(screen.getByRole('menuitem', {name: 'Rename'}));
  if (Platform.OS === 'ios') {
    expect(onPress).not.toHaveBeenCalled();
    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast outlasts the dialog that showed it', () => {
  render(<Dialog title="Delete" onClose={jest.fn()} />, {wrapper: Root});
  act(() => showToast({text: 'Deleted'}));

  screen.rerender(<></>);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('a confirmation that fails stays open and shows the cause', async () => {
  const onClose = jest.fn();
  const onConfirm = () =>
    Promise.reject(new AppError('storageFull', 'No space left'));
  render(
    <ConfirmDialog
      title="Sign out?"
      message=""
      confirmLabel="Sign out"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
    {wrapper: Root},
  );

  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
