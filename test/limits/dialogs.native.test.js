// Each limit is the one that the user guide or the specification states.
import '../nativeLibraries/mockNativeLibraries';
import {act, fireEvent, screen} from '@testing-library/react-native';
import ReplyComposer from 'common/Replies/ReplyComposer';
import DetailsPanel from 'components/Details';
import ColumnsDialog from 'components/MarkupsList/ColumnsDialog';
import CustomValueInput from 'components/MarkupsList/CustomValueInput';
import AttachmentSummary from 'components/Media/AttachmentSummary';
import AddFilesDialog from 'components/Projects/dialogs/AddFilesDialog';
import ChatComposer from 'components/SessionPanel/ChatComposer';
import ReportDialog from 'components/Share/ReportDialog';
import {markupsSelected} from 'store/viewer/slice';
import {createListTestStore, DOCUMENT_ID} from '../createListTestStore';
import {renderWithStore} from '../renderWithStore';

// No test here reaches the server.
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const REPORT_MESSAGE =
  'A report holds up to 1,000 markups. Filter the list first.';
const COLUMN_MESSAGE =
  'A document holds up to 50 custom columns. Delete one to add another.';

beforeEach(() => jest.useFakeTimers());

describe('a photo report', () => {
  async function renderReportDialog(rowCount) {
    renderWithStore(
      await createListTestStore(),
      <ReportDialog
        documentId={DOCUMENT_ID}
        rows={Array(rowCount).fill({})}
        columns={[]}
      />,
    );
    return screen.getByRole('radio', {name: /Photo report/});
  }

  test('is offered for 1,000 items', async () => {
    expect(await renderReportDialog(1000)).toBeEnabled();
    expect(screen.queryByText(REPORT_MESSAGE)).toBeNull();
  });

  test('is refused for 1,001 items, with the reason', async () => {
    expect(await renderReportDialog(1001)).toBeDisabled();
    expect(screen.getByText(REPORT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a custom column', () => {
  async function renderColumnsDialog(length) {
    const customColumns = Array.from({length}, (_, index) => ({
      id: `${index}`,
      name: `Column ${index}`,
      kind: 'text',
      choices: [],
    }));
    renderWithStore(
      await createListTestStore({customColumns}),
      <ColumnsDialog documentId={DOCUMENT_ID} />,
    );
    return screen.getByText('Add column');
  }

  test('can be added as the 50th', async () => {
    expect(await renderColumnsDialog(49)).toBeEnabled();
    expect(screen.queryByText(COLUMN_MESSAGE)).toBeNull();
  });

  test('cannot be added as the 51st, with the reason', async () => {
    expect(await renderColumnsDialog(50)).toBeDisabled();
    expect(screen.getByText(COLUMN_MESSAGE)).toBeOnTheScreen();
  });
});

test.each([
  [10, 0],
  [11, 1],
])(
  'a project path of %i levels shows %i errors',
  async (levelCount, expectedErrorCount) => {
    renderWithStore(
      await createListTestStore(),
      <AddFilesDialog
        project={{id: 'project-1', name: 'Clinic'}}
        directoryNames={Array(levelCount).fill('Level')}
        onClose={jest.fn()}
      />,
    );
    fireEvent.press(screen.getByRole('checkbox', {name: /Plans/}));

    await act(async () =>
      fireEvent.press(screen.getByRole('button', {name: /^Add 1/})),
    );

    expect(
      screen.queryAllByText(
        'Use up to 10 folder names of up to 120 characters, separated by “/”.',
      ),
    ).toHaveLength(expectedErrorCount);
  },
);

// The system's text input enforces `maxLength`, so one more character cannot be typed.
test.each([
  ['Comment', 4000, () => <DetailsPanel documentId={DOCUMENT_ID} />],
  ['Subject', 200, () => <DetailsPanel documentId={DOCUMENT_ID} />],
  [
    'Write a reply',
    2000,
    ({id}) => <ReplyComposer documentId={DOCUMENT_ID} markupId={id} />,
  ],
  ['Write a message', 1000, () => <ChatComposer sessionId="123456789" />],
  [
    'Cost',
    500,
    () => <CustomValueInput label="Cost" savedValue="" onSave={jest.fn()} />,
  ],
])(
  'the field "%s" holds %i characters, and says so',
  async (label, limit, createElement) => {
    const app = await createListTestStore({markups: [{}]});
    const [markup] = app.markups;
    app.store.dispatch(markupsSelected([markup.id]));
    renderWithStore(app, createElement(markup));

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), 'x'.repeat(limit)),
    );

    expect(screen.getByLabelText(label)).toHaveProp('maxLength', limit);
    expect(screen.getByText(`${limit} / ${limit}`)).toBeOnTheScreen();
  },
);

test('a caption holds 500 characters', async () => {
  const attachment = {
    id: 'photo',
    caption: 'x'.repeat(500),
    authorName: 'Site lead',
    createdAt: 0,
  };

  renderWithStore(
    await createListTestStore(),
    <AttachmentSummary
      canEdit
      documentId={DOCUMENT_ID}
      attachment={attachment}
      index={0}
      count={1}
    />,
  );

  expect(screen.getByLabelText('Caption')).toHaveProp('maxLength', 500);
});
