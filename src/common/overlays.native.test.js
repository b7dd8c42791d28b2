import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {AppError} from 'services/errors';
import ConfirmDialog from './ConfirmDialog';
import Dialog from './Dialog';
import MenuPopover from './Menu/MenuPopover';
import PromptDialog from './PromptDialog';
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

test('a toast shows once when one dialog replaces another above it', () => {
  render(<></>, {wrapper: Root});
  act(() => showToast({text: 'Moved'}));

  screen.rerender(<Dialog key="first" title="Move" onClose={jest.fn()} />);
  screen.rerender(<Dialog key="second" title="Rename" onClose={jest.fn()} />);

  expect(
    screen.getAllByText('Moved', {includeHiddenElements: true}),
  ).toHaveLength(1);
});

describe('a menu inside a dialog', () => {
  function renderMenuInDialog({onPress = jest.fn(), onClose = jest.fn()} = {}) {
    render(
      <Dialog title="Columns" onClose={onClose}>
        <MenuPopover
          anchor={{x: 10, y: 10, width: 44, height: 44}}
          items={[{label: 'Rename', onPress}]}
          onClosed={jest.fn()}
        />
      </Dialog>,
      {wrapper: Root},
    );
  }

  test('shares the dialog’s native modal, so that one dismissal closes both', () => {
    renderMenuInDialog();

    expect(screen.getByRole('menuitem', {name: 'Rename'})).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('runs its action without waiting for a native dismissal', () => {
    const onPress = jest.fn();
    renderMenuInDialog({onPress});

    fireEvent.press(screen.getByRole('menuitem', {name: 'Rename'}));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('hides the dialog from screen readers', () => {
    renderMenuInDialog();

    expect(screen.queryByRole('heading', {name: 'Columns'})).toBeNull();
  });

  test('takes the back button and leaves the dialog open', () => {
    const onClose = jest.fn();
    renderMenuInDialog({onClose});

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.queryByRole('menuitem')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('a dialog is invisible below its confirmation', () => {
  render(
    <Dialog title="Members" onClose={jest.fn()}>
      <Dialog title="Leave?" onClose={jest.fn()} />
    </Dialog>,
    {wrapper: Root},
  );

  const [lowerLayer] = screen.getAllByTestId('modal-layer', {
    includeHiddenElements: true,
  });

  expect(lowerLayer).toHaveStyle({opacity: 0});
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

describe('a name prompt', () => {
  async function submitName(name) {
    const onSubmit = jest.fn();
    render(
      <PromptDialog
        title="New folder"
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
      {wrapper: Root},
    );
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: 'Save'})),
    );
    return onSubmit;
  }

  test('accepts 120 characters', async () => {
    const name = 'A'.repeat(120);

    expect(await submitName(name)).toHaveBeenCalledWith(name);
  });

  test.each([
    ['only spaces', '  ', 'Fill in this field.'],
    ['121 characters', 'A'.repeat(121), 'Use at most 120 characters.'],
  ])('refuses %s', async (description, name, message) => {
    expect(await submitName(name)).not.toHaveBeenCalled();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
