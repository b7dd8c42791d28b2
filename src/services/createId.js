import {v4 as createUuid} from 'uuid';

export function createId() {
  return createUuid();
}
