// Each limit is the one that the user guide or the specification states.
import {addDays} from 'date-fns/addDays';
import {createNameSchema} from 'common/createNameSchema';
import {createCustomColumnSchema} from 'components/MarkupsList/customColumnSchema';
import {setupSchema} from 'components/Sessions/setupSchema';
import {createAccountSchema} from 'components/SignIn/schemas';
import {parseLength} from 'markup/measurement/parseLength';
import {profileSchema} from 'services/firebase/profile';

const CHOICES_MESSAGE = 'Use at most 100 choices of up to 120 characters.';

const createText = length => 'x'.repeat(length);

const parseColumn = fields =>
  createCustomColumnSchema([]).safeParse({
    name: 'Trade',
    kind: 'choice',
    choices: 'Paint',
    ...fields,
  });

const parseProfile = fields =>
  profileSchema.safeParse({
    displayName: 'Site lead',
    initials: 'SL',
    color: '#4A5461',
    ...fields,
  });

const parseSession = fields =>
  setupSchema.safeParse({
    name: 'Review',
    endDate: addDays(new Date(), 7),
    projectId: 'clinic',
    documentIds: ['plans'],
    defaultPermissions: {
      markup: true,
      save: true,
      print: true,
      addDocuments: true,
    },
    ...fields,
  });

describe.each([
  [
    50,
    'documents of a session',
    length =>
      parseSession({
        documentIds: Array.from({length}, (_, index) => `${index}`),
      }),
    'Choose up to 50 documents.',
  ],
  [
    365,
    'days of a session',
    dayCount => parseSession({endDate: addDays(new Date(), dayCount)}),
    'Choose today or a day within the next 365 days.',
  ],
  [
    120,
    'characters of a name',
    length => createNameSchema().safeParse(createText(length)),
    'Use at most 120 characters.',
  ],
  [
    80,
    'characters of a user’s name',
    length => parseProfile({displayName: createText(length)}),
    'Use at most 80 characters.',
  ],
  [
    3,
    'initials',
    length => parseProfile({initials: createText(length)}),
    'Use 1 to 3 characters.',
  ],
  [
    60,
    'characters of a column’s name',
    length => parseColumn({name: createText(length)}),
    'Use at most 60 characters.',
  ],
  [
    100,
    'choices of a column',
    length =>
      parseColumn({
        choices: Array.from({length}, (_, index) => index).join('\n'),
      }),
    CHOICES_MESSAGE,
  ],
  [
    120,
    'characters of a choice',
    length => parseColumn({choices: createText(length)}),
    CHOICES_MESSAGE,
  ],
])('the limit of %i %s', (limit, _, parseForm, expectedMessage) => {
  test('accepts that many', () => {
    expect(parseForm(limit).success).toBe(true);
  });

  test('refuses one more, with the reason', () => {
    expect(parseForm(limit + 1).error.issues).toMatchObject([
      {message: expectedMessage},
    ]);
  });
});

test.each([
  [7, false],
  [8, true],
])('a new password of %i characters is accepted: %s', (length, isAccepted) => {
  const {success} = createAccountSchema.safeParse({
    displayName: 'Site lead',
    email: 'lead@keelmark.test',
    password: createText(length),
  });

  expect(success).toBe(isAccepted);
});

test.each([
  ['100000 m', undefined],
  ['100000.001 m', 'tooLarge'],
])('a typed length of %s has the error %s', (input, expectedError) => {
  expect(parseLength(input, {unit: 'm'}).error).toBe(expectedError);
});
