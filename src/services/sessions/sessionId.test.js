import {formatSessionId, parseSessionId} from './sessionId';

test.each([
  '482913507',
  '482 913 507',
  '482-913-507',
  ' 482 – 913 – 507\n',
  '482\u00a0913\u00a0507',
  '\u202d482 913 507\u202c',
  '４８２９１３５０７',
])('reads %j as 482913507', text => {
  expect(parseSessionId(text)).toBe('482913507');
});

test.each(['', '48291350', '4829135070', '48291350x'])('rejects %j', text => {
  expect(parseSessionId(text)).toBeNull();
});

test('formats an id in groups of three', () => {
  expect(formatSessionId('482913507')).toBe('482 913 507');
});
