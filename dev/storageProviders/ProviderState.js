const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const v8 = require('node:v8');
const {Drive} = require('./Drive');

/** Everything that the fake providers remember. */
class ProviderState {
  drives = new Map();
  // Codes, tokens, cursors, upload sessions and download links, each by an unguessable key.
  grants = new Map();

  /** Any login names an account, which starts empty. */
  getDrive(provider, login) {
    const key = `${provider}/${login}`;
    if (!this.drives.has(key)) {
      this.drives.set(key, new Drive(provider, login));
    }
    return this.drives.get(key);
  }

  createGrant(kind, drive, fields) {
    const key = randomUUID();
    this.grants.set(key, {kind, drive, ...fields});
    return key;
  }

  findGrant(kind, key) {
    const grant = this.grants.get(key);
    return grant?.kind === kind ? grant : undefined;
  }

  hasGrant(drive, kind) {
    return [...this.grants.values()].some(
      grant => grant.drive === drive && grant.kind === kind,
    );
  }

  removeGrants(drive, kind) {
    for (const [key, grant] of this.grants) {
      if (grant.drive === drive && grant.kind === kind) {
        this.grants.delete(key);
      }
    }
  }

  loadFrom(filePath) {
    Object.assign(this, v8.deserialize(fs.readFileSync(filePath)));
    this.drives.forEach(drive => Object.setPrototypeOf(drive, Drive.prototype));
  }

  saveTo(filePath) {
    this.drives.forEach(drive => (drive.requests = []));
    fs.writeFileSync(filePath, v8.serialize(this));
  }
}

module.exports = {ProviderState};
