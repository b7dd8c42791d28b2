import {z} from 'zod';
import {createCommandRouter} from './createCommandRouter.js';

test('takes the caller’s address from the proxy, not from the entries that the client sent', async () => {
  const routeCommand = createCommandRouter({
    commands: {getCaller: (args, caller) => caller},
    schemas: {getCaller: z.object({})},
  });

  const {ipAddress} = await routeCommand({
    auth: {uid: 'member'},
    data: {command: 'getCaller', args: {}},
    rawRequest: {
      ip: '192.0.2.1',
      headers: {'x-forwarded-for': '192.0.2.1, 198.51.100.7'},
    },
  });

  expect(ipAddress).toBe('198.51.100.7');
});
