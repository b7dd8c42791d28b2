import {COMMAND_SCHEMAS} from './commandSchemas';

test.each([
  [' Ana@Example.com\u00a0', 'ana@example.com'],
  ['\u202aana@example.com\u202c', 'ana@example.com'],
  ['m&e@example.com', 'm&e@example.com'],
  ['jörg@müller-bau.example', 'jörg@müller-bau.example'],
])('addMember reads the address %j as %s', (email, expectedEmail) => {
  expect(COMMAND_SCHEMAS.addMember.parse({projectId: 'p', email}).email).toBe(
    expectedEmail,
  );
});
