import {httpsCallable} from 'firebase/functions';
import {AppError} from 'services/errors';

// An unreachable function rejects with `internal`, not `unavailable`.
const NETWORK_ERROR_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
];

/**
 * Runs a command of a callable router. A refusal becomes an AppError whose code is the
 * server's `reason`, and a request that got no answer one whose code is 'unreachable'.
 */
export async function callFunction(firebase, functionName, data, options) {
  try {
    const response = await httpsCallable(
      firebase.functions,
      functionName,
      options,
    )(data);
    return response.data;
  } catch (cause) {
    const {reason, ...details} = cause.details ?? {};
    const code =
      reason ??
      (NETWORK_ERROR_CODES.includes(cause.code)
        ? 'unreachable'
        : 'serverError');
    throw new AppError(code, `${functionName} failed: ${cause.message}`, {
      ...details,
      cause,
    });
  }
}

export function callCommand(firebase, command, args, options) {
  return callFunction(firebase, 'handleCommand', {command, args}, options);
}
