import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';
import {getBackendPorts, HOST} from '../dev/backend/ports';

/** Loads firestore.rules into a project of its own, so that test files do not share data. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: HOST,
      port: getBackendPorts().firestoreProxy,
      rules: readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8'),
    },
  });
  const firestoreByUser = new Map();

  return {
    /** `userId` null is a client that has not signed in. */
    getFirestore(userId) {
      if (!firestoreByUser.has(userId)) {
        const context = userId
          ? environment.authenticatedContext(userId)
          : environment.unauthenticatedContext();
        firestoreByUser.set(userId, context.firestore());
      }
      return firestoreByUser.get(userId);
    },

    /** Writes `{path: data}` as a function would. */
    seedDocuments: dataByPath =>
      environment.withSecurityRulesDisabled(context => {
        const firestore = context.firestore();
        return Promise.all(
          Object.entries(dataByPath).map(([documentPath, data]) =>
            setDoc(doc(firestore, documentPath), data),
          ),
        );
      }),
    clearDocuments: () => environment.clearFirestore(),
    close: () => environment.cleanup(),
  };
}
