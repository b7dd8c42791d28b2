import {defineInt} from 'firebase-functions/params';
import {onCall} from 'firebase-functions/v2/https';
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
import {ENCRYPTION_SECRET} from '../storage/encryption.js';
import {OAUTH_SECRETS} from '../storage/providers.js';
import {createCommandRouter} from './createCommandRouter.js';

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

// A cold start takes seconds, which a host who changes a permission would notice.
const minInstances = defineInt('COMMAND_MIN_INSTANCES', {
  default: 1,
  description:
    'Instances of handleCommand to keep warm. Each has a monthly charge.',
});

/** One function serves all commands, so that one warm instance is enough. */
export const handleCommand = onCall(
  {
    // deleteAccount revokes the user's storage connections.
    secrets: [...FILE_SERVER_SECRETS, ENCRYPTION_SECRET, ...OAUTH_SECRETS],
    minInstances,
    timeoutSeconds: 540,
  },
  createCommandRouter({commands: COMMANDS, schemas: COMMAND_SCHEMAS}),
);
