import {AppError} from 'services/errors';
import {manifestSchema} from 'shared/mediaProtocol';
import {z} from 'zod';

const declarationSchema = z.object({missingParts: z.array(z.int().min(0))});
const errorSchema = z.object({code: z.string(), message: z.string()});

function createResponseError({status, text}) {
  try {
    const {code, message} = errorSchema.parse(JSON.parse(text));
    return new AppError(code, message, {status});
  } catch (cause) {
    return new AppError('serverError', `serveMedia returned status ${status}`, {
      cause,
      status,
    });
  }
}

/** The HTTP interface of the serveMedia function. Part bytes move between files and the network. */
export function createMediaApi({firebase, fileTransfer}) {
  async function getIdToken() {
    await firebase.auth.authStateReady();
    const user = firebase.auth.currentUser;
    if (!user) {
      throw new AppError('unauthenticated', 'No user is signed in');
    }
    try {
      return await user.getIdToken();
    } catch (cause) {
      const isOffline = cause.code === 'auth/network-request-failed';
      const code = isOffline ? 'offline' : 'unauthenticated';
      throw new AppError(code, 'The ID token could not be refreshed', {cause});
    }
  }

  async function sendRequest(method, segments, {grant, contentType, ...rest}) {
    const query = grant ? `?${new URLSearchParams(grant)}` : '';
    const response = await fileTransfer.sendRequest({
      ...rest,
      method,
      url: `${firebase.functionsUrl}/serveMedia/${segments.join('/')}${query}`,
      headers: {
        Authorization: `Bearer ${await getIdToken()}`,
        ...(contentType && {'Content-Type': contentType}),
      },
    });
    if (response.status !== 200) {
      throw createResponseError(response);
    }
    return response.text;
  }

  return {
    /** Resolves the indexes of the parts that the server does not have yet. */
    async declareManifest(mediaId, manifest, {signal}) {
      const text = await sendRequest('PUT', [mediaId], {
        contentType: 'application/json',
        bodyText: JSON.stringify(manifest),
        signal,
      });
      return declarationSchema.parse(JSON.parse(text)).missingParts;
    },

    async getManifest(mediaId, {grant, signal}) {
      const text = await sendRequest('GET', [mediaId], {grant, signal});
      return manifestSchema.parse(JSON.parse(text));
    },

    async uploadPart(mediaId, partIndex, {bodyPath, signal, onProgress}) {
      await sendRequest('PUT', [mediaId, partIndex], {
        contentType: 'application/octet-stream',
        bodyPath,
        signal,
        onProgress,
      });
    },

    async downloadPart(mediaId, partIndex, options) {
      await sendRequest('GET', [mediaId, partIndex], options);
    },

    async deleteObject(mediaId) {
      await sendRequest('DELETE', [mediaId], {});
    },
  };
}
