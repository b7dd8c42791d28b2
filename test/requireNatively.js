import path from 'node:path';

/**
 * Loads a project file with Node's own loader. Jest's cannot load `webdav`, which is published
 * only as ES modules. `projectPath` is relative to the repository.
 */
export function requireNatively(projectPath) {
  const {createRequire} = process.getBuiltinModule('node:module');
  return createRequire(__filename)(path.join(__dirname, '..', projectPath));
}
