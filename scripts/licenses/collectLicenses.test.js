const path = require('node:path');
const {dependencies} = require('../../package.json');
const {collectLicenses} = require('./collectLicenses');
const embeddedComponents = require('./embeddedComponents.json');
const nativeLibraries = require('./nativeLibraries.json');
const {splitIntoParagraphs} = require('./splitIntoParagraphs');

const {entries, texts} = collectLicenses(path.join(__dirname, '../..'), [
  ...embeddedComponents,
  ...nativeLibraries,
]);
const names = entries.map(entry => entry.name);

const getText = name =>
  texts[entries[names.indexOf(name)].textIndex].join('\n');

test('lists every dependency but the empty react-native-windows package', () => {
  const missingNames = Object.keys(dependencies).filter(
    name => !names.includes(name),
  );

  expect(missingNames).toEqual(['react-native-windows']);
});

test('lists a transitive dependency', () => {
  expect(names).toContain('immer');
});

test.each(['jest', 'firebase-admin', 'sharp'])(
  'omits %s, which the app does not ship',
  name => {
    expect(names).not.toContain(name);
  },
);

test.each([
  ['PDFium', 'Copyright 2014 PDFium Authors'],
  ['Poppins', 'SIL OPEN FONT LICENSE'],
  ['@fontsource/noto-sans-jp', 'SIL OPEN FONT LICENSE'],
  ['dejavu-fonts-ttf', 'Bitstream Vera'],
])('the text of %s contains "%s"', (name, expectedText) => {
  expect(getText(name)).toContain(expectedText);
});

test('a package without a licence file gets the standard text of its declared licence', () => {
  expect(getText('firebase')).toContain('Version 2.0, January 2004');
});

test('the text of a native library has its project address', () => {
  expect(getText('OkHttp')).toContain('https://github.com/square/okhttp');
});

test('joins hard-wrapped lines, and starts a paragraph at a numbered clause', () => {
  const firstLine = 'Redistribution and use in source and binary forms are';

  expect(
    splitIntoParagraphs(`${firstLine}\r\n  permitted.\n\n${firstLine}\n1. One`),
  ).toEqual([`${firstLine} permitted.`, firstLine, '1. One']);
});
