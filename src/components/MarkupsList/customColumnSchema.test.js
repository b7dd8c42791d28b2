import {createCustomColumnSchema} from './customColumnSchema';

const schema = createCustomColumnSchema(['Status']);

test('reads pasted choices without blank lines, padding or repeats', () => {
  expect(
    schema.parse({
      name: ' Trade ',
      kind: 'choice',
      choices: 'Paint\r\n\r\n Drywall \r\nPaint\r\n',
    }),
  ).toEqual({name: 'Trade', kind: 'choice', choices: ['Paint', 'Drywall']});
});

test('refuses the name of another column', () => {
  expect(
    schema.safeParse({name: 'status', kind: 'text', choices: ''}).error.issues,
  ).toMatchObject([{path: ['name']}]);
});

test('refuses a choice column without choices', () => {
  expect(
    schema.safeParse({name: 'Trade', kind: 'choice', choices: ' \n'}).error
      .issues,
  ).toMatchObject([{path: ['choices']}]);
});
