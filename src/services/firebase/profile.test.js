import {createProfile, getInitials, profileSchema} from './profile';

test.each([
  ['Site lead', 'SL'],
  ['Architect', 'AR'],
  ['Mary Anne de Souza', 'MS'],
  ['e\u0301mile (Okafor)', 'ÉO'],
  ['👷', '?'],
])('the initials of "%s" are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each(['ßß ßß', '𠮷田 𠮷', 'x'.repeat(200)])(
  'the profile created for "%s" is within the limits',
  name => {
    expect(profileSchema.safeParse(createProfile('user', name)).success).toBe(
      true,
    );
  },
);
