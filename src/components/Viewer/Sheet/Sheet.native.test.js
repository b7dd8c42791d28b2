import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  GestureHandlerRootView,
  PointerType,
} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {applyStyle} from 'store/tools/applyStyle';
import {drawMarkup, LETTER_PAGE} from '../../../../test/markupFixtures';
import {useCamera} from '../camera/useCamera';
import Sheet from '.';

const SIZE = {width: 612, height: 792};
const NONE = [];

// Under Jest no native gesture exists whose state could be set.
beforeAll(() => {
  global._setGestureStateAsync = () => {};
});
beforeEach(() => jest.useFakeTimers());

function TestSheet({visibleSize = SIZE, ...props}) {
  const camera = useCamera({
    page: LETTER_PAGE,
    size: SIZE,
    visibleSize,
    getInitialTransform: () => ({scale: 1, offsetX: 0, offsetY: 0}),
  });
  return (
    <GestureHandlerRootView>
      <Sheet
        camera={camera}
        images={NONE}
        markups={NONE}
        canEdit={() => true}
        {...props}
      />
    </GestureHandlerRootView>
  );
}

function sendTouch(callbackName, x, y) {
  const {config} = getByGestureTestId('sheet-gesture');
  return act(async () => {
    config[callbackName]({
      pointerType: PointerType.TOUCH,
      numberOfTouches: callbackName === 'onTouchesUp' ? 0 : 1,
      changedTouches: [{id: 0, x, y}],
    });
    await jest.advanceTimersByTimeAsync(20);
  });
}

async function startDrag() {
  await sendTouch('onTouchesDown', 100, 100);
  await sendTouch('onTouchesMove', 300, 200);
}

test('a drag reports a line in user space', async () => {
  const onCreate = jest.fn();
  render(<TestSheet tool={BUILT_IN_TOOLS.line} onCreate={onCreate} />);

  await startDrag();
  await sendTouch('onTouchesUp', 300, 200);

  expect(onCreate.mock.calls[0][0].geometry).toEqual([100, 692, 300, 592]);
});

test('losing the permission in mid-drag draws nothing', async () => {
  const onCreate = jest.fn();
  render(<TestSheet tool={BUILT_IN_TOOLS.line} onCreate={onCreate} />);
  await startDrag();

  screen.rerender(
    <TestSheet tool={null} isEditable={false} onCreate={onCreate} />,
  );
  await sendTouch('onTouchesUp', 300, 200);

  expect(onCreate).not.toHaveBeenCalled();
});

test('a veto stops a drawing before it starts', async () => {
  render(<TestSheet tool={BUILT_IN_TOOLS.line} canStart={() => false} />);

  await startDrag();

  expect(screen.queryByTestId('draft-layer')).toBeNull();
});

describe('a panel that covers the bottom of the page', () => {
  const DOCKED_SIZE = {...SIZE, height: 400};
  const LOW_RECTANGLE = drawMarkup(
    BUILT_IN_TOOLS.rectangle,
    [100, 50, 200, 100],
  );
  const SELECTION = [LOW_RECTANGLE];

  async function getSettledOffsetY() {
    await act(() => jest.advanceTimersByTimeAsync(500));
    return getAnimatedStyle(screen.getByTestId('sheet-page')).transform[1]
      .translateY;
  }

  test('pans the selection above it', async () => {
    render(<TestSheet tool={null} selection={SELECTION} />);

    screen.rerender(
      <TestSheet tool={null} selection={SELECTION} visibleSize={DOCKED_SIZE} />,
    );

    expect(792 - 50 + (await getSettledOffsetY())).toBeLessThan(400);
  });

  test('does not move the page during a drag', async () => {
    const props = {tool: BUILT_IN_TOOLS.line, selection: SELECTION};
    render(<TestSheet {...props} />);
    await startDrag();

    screen.rerender(<TestSheet {...props} visibleSize={DOCKED_SIZE} />);

    expect(await getSettledOffsetY()).toBe(0);
  });
});

describe('an unfinished polygon', () => {
  const TRIANGLE = [
    [100, 100],
    [300, 100],
    [300, 200],
  ];

  async function addVertices(points, props) {
    const onInterruptedShape = jest.fn();
    render(
      <TestSheet
        tool={BUILT_IN_TOOLS.polygon}
        onInterruptedShape={onInterruptedShape}
        {...props}
      />,
    );
    for (const point of points) {
      await sendTouch('onTouchesDown', ...point);
      await sendTouch('onTouchesUp', ...point);
    }
    return onInterruptedShape;
  }

  test('is reported as a polygon when another tool is chosen', async () => {
    const onInterruptedShape = await addVertices(TRIANGLE);

    screen.rerender(
      <TestSheet
        tool={BUILT_IN_TOOLS.pen}
        onInterruptedShape={onInterruptedShape}
      />,
    );

    expect(onInterruptedShape.mock.calls).toMatchObject([
      [{type: 'polygon', geometry: [100, 692, 300, 692, 300, 592]}],
    ]);
  });

  test('is reported when its page closes', async () => {
    const onInterruptedShape = await addVertices(TRIANGLE);

    screen.unmount();

    expect(onInterruptedShape).toHaveBeenCalledTimes(1);
  });

  test('is not reported with two points', async () => {
    const onInterruptedShape = await addVertices(TRIANGLE.slice(0, 2));

    screen.unmount();

    expect(onInterruptedShape).not.toHaveBeenCalled();
  });

  test('with two points is reported as needing three', async () => {
    const onIncompleteShape = jest.fn();
    await addVertices(TRIANGLE.slice(0, 2), {onIncompleteShape});

    screen.unmount();

    expect(onIncompleteShape.mock.calls).toEqual([[3]]);
  });

  test('is not reported after Cancel', async () => {
    const onInterruptedShape = await addVertices(TRIANGLE);

    fireEvent.press(screen.getByLabelText('Cancel'));
    screen.unmount();

    expect(onInterruptedShape).not.toHaveBeenCalled();
  });
});

describe('typing on the sheet', () => {
  async function startTyping(props) {
    render(<TestSheet tool={BUILT_IN_TOOLS.text} {...props} />);
    await sendTouch('onTouchesDown', 100, 700);
    await sendTouch('onTouchesUp', 100, 700);
  }

  test('reports each keystroke as part of one undo step', async () => {
    const onChange = jest.fn();
    await startTyping({onChange});

    fireEvent.changeText(screen.getByLabelText('Markup text'), 'O');
    fireEvent.changeText(screen.getByLabelText('Markup text'), 'OK');

    const [[[created], options], secondCall] = onChange.mock.calls;
    expect(secondCall).toMatchObject([
      [{id: created.id, comment: 'OK'}],
      options,
    ]);
  });

  test('moves text that would run off the bottom of the page up', async () => {
    const onChange = jest.fn();
    await startTyping({onChange});

    fireEvent.changeText(
      screen.getByLabelText('Markup text'),
      'OK\n'.repeat(9),
    );

    // Ten lines of 14 pt text at a line height of 1.4, and 7 pt of padding on each side.
    const [[[{geometry}]]] = onChange.mock.calls;
    expect(geometry[1]).toBeCloseTo(210);
  });

  test('applies a change of the tool’s style to the text', async () => {
    const {text} = BUILT_IN_TOOLS;
    const onChange = jest.fn();
    await startTyping({onChange});
    fireEvent.changeText(screen.getByLabelText('Markup text'), 'OK');

    screen.rerender(
      <TestSheet tool={applyStyle(text, {isBold: true})} onChange={onChange} />,
    );

    const [[{style}]] = onChange.mock.lastCall;
    expect(style.isBold).toBe(true);
  });

  test('moves the text above the keyboard', async () => {
    await startTyping();

    screen.rerender(
      <TestSheet
        tool={BUILT_IN_TOOLS.text}
        visibleSize={{...SIZE, height: 400}}
      />,
    );
    await act(() => jest.advanceTimersByTimeAsync(500));

    const [, {translateY}] = getAnimatedStyle(
      screen.getByTestId('sheet-page'),
    ).transform;
    expect(700 + translateY).toBeLessThan(400 - 28);
  });
});
