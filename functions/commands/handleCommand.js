import {HttpsError, onCall} from 'firebase-functions/v2/https';
import {z} from 'zod';
import {deleteAccount} from '../accounts/deleteAccount.js';
import {FILE_SERVER_SECRETS} from '../media/fileServer.js';
import * as checkoutCommands from '../projects/checkouts.js';
import * as membershipCommands from '../projects/membership.js';
import {addFile} from '../projects/addFile.js';
import * as attendeeCommands from '../sessions/attendees.js';
import * as joinCommands from '../sessions/joining.js';
import * as sessionCommands from '../sessions/lifecycle.js';
import {allocatePunchNumber} from '../sessions/punchNumbers.js';
import {COMMAND_SCHEMAS} from '../shared/commandSchemas.js';

const COMMANDS = {
  ...membershipCommands,
  ...checkoutCommands,
  ...sessionCommands,
  ...joinCommands,
  ...attendeeCommands,
  addFile,
  allocatePunchNumber,
  deleteAccount,
};

const requestSchema = z.object({
  command: z.enum(Object.keys(COMMAND_SCHEMAS)),
  args: z.unknown(),
});

function parseArgument(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}

/** Runs `{command, args}` for the signed-in caller. One function serves all commands, so that one warm instance is enough. */
async function routeCommand(request) {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'The request has no ID token');
  }
  const {command, args} = parseArgument(requestSchema, request.data);
  const caller = {userId: request.auth.uid, ipAddress: request.rawRequest.ip};
  const result = await COMMANDS[command](
    parseArgument(COMMAND_SCHEMAS[command], args),
    caller,
  );
  return {...result, serverTime: Date.now()};
}

export const handleCommand = onCall(
  {
    secrets: FILE_SERVER_SECRETS,
    // A cold start takes seconds, which a host who changes a permission would notice.
    minInstances: 1,
    timeoutSeconds: 540,
  },
  routeCommand,
);
