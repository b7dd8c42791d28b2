import {HttpsError} from 'firebase-functions/v2/https';
import {z} from 'zod';

function parseArgument(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}

/** Google's proxy appends the client's address. `ip` is the header's first entry, which the client can supply. */
function getClientAddress({headers, ip}) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip;
}

/** Returns a callable's handler that runs `{command, args}` for the signed-in caller. Both tables are keyed by command. */
export function createCommandRouter({commands, schemas}) {
  const requestSchema = z.object({
    command: z.enum(Object.keys(schemas)),
    args: z.unknown(),
  });

  return async request => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'The request has no ID token');
    }
    const {command, args} = parseArgument(requestSchema, request.data);
    const caller = {
      userId: request.auth.uid,
      ipAddress: getClientAddress(request.rawRequest),
    };
    const result = await commands[command](
      parseArgument(schemas[command], args),
      caller,
    );
    return {...result, serverTime: Date.now()};
  };
}
