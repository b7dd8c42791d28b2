import {spawn} from 'node:child_process';
import {createHash} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';

// Debian's and macOS's locations.
const INSTALLATIONS = [
  {program: '/usr/sbin/apache2', moduleDirectory: '/usr/lib/apache2/modules'},
  {program: '/usr/sbin/httpd', moduleDirectory: '/usr/libexec/apache2'},
];
const MODULE_NAMES = [
  'mpm_event',
  'unixd',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'auth_basic',
  'dav',
  'dav_fs',
];
const LOGIN = {username: 'site', password: 'Pässword ✓ 1'};

async function findFreePort() {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

function createConfiguration({directory, port, moduleDirectory}) {
  // A module without a file is compiled into the program.
  const moduleLines = MODULE_NAMES.map(name => [
    name,
    `${moduleDirectory}/mod_${name}.so`,
  ])
    .filter(([, modulePath]) => fs.existsSync(modulePath))
    .map(([name, modulePath]) => `LoadModule ${name}_module ${modulePath}`);
  return `${moduleLines.join('\n')}
    ServerName 127.0.0.1
    Listen 127.0.0.1:${port}
    ${process.getuid() === 0 ? 'User #65534\nGroup #65534' : ''}
    PidFile ${directory}/apache.pid
    ErrorLog ${directory}/error.log
    DavLockDB ${directory}/locks
    DocumentRoot ${directory}/files
    <Location />
      Dav On
      AuthType Basic
      AuthName Drawings
      AuthUserFile ${directory}/passwords
      Require valid-user
    </Location>`;
}

async function waitUntilListening(origin, child) {
  while (child.exitCode === null) {
    if (await fetch(origin).then(Boolean, () => false)) {
      return;
    }
    await delay(50);
  }
  throw new Error(`Apache exited with code ${child.exitCode}`);
}

/** Starts Apache with mod_dav on loopback. Resolves `{origin, login, rootDirectory, close}`. */
export async function startApache() {
  const installation = INSTALLATIONS.find(({program}) =>
    fs.existsSync(program),
  );
  if (!installation) {
    throw new Error('The WebDAV tests need Apache (Debian: apache2-bin)');
  }
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'keelmark-apache-'));
  const rootDirectory = path.join(directory, 'files');
  fs.mkdirSync(rootDirectory);
  // Started by root, Apache serves as an unprivileged user.
  [directory, rootDirectory].forEach(name => fs.chmodSync(name, 0o777));
  const hash = createHash('sha1').update(LOGIN.password).digest('base64');
  fs.writeFileSync(
    `${directory}/passwords`,
    `${LOGIN.username}:{SHA}${hash}\n`,
  );
  const port = await findFreePort();
  const configurationPath = `${directory}/apache.conf`;
  fs.writeFileSync(
    configurationPath,
    createConfiguration({directory, port, ...installation}),
  );

  const child = spawn(
    installation.program,
    ['-d', directory, '-f', configurationPath, '-D', 'FOREGROUND'],
    // Apache signals its whole process group when it stops.
    {detached: true, stdio: ['ignore', 'ignore', 'inherit']},
  );
  const origin = `http://127.0.0.1:${port}`;
  await waitUntilListening(origin, child);

  return {
    origin,
    login: LOGIN,
    rootDirectory,
    async close() {
      child.kill();
      await once(child, 'exit');
      fs.rmSync(directory, {recursive: true});
    },
  };
}
