import {putPart} from './fileServer.js';

test('refuses to store a part when the deployment names no file server', async () => {
  jest.replaceProperty(process, 'env', {});

  await expect(putPart('photo', 0, Buffer.alloc(1))).rejects.toMatchObject({
    code: 'mediaNotConfigured',
  });
});
