const {createHash} = require('node:crypto');

const ROOT_ID = '0';

const calculateHash = (algorithm, bytes, encoding = 'hex') =>
  createHash(algorithm).update(bytes).digest(encoding);

/**
 * One account's files, in memory. A node is `{id, parentId, name, bytes, version}`, and a
 * directory has no bytes. Tests set `isFull` and `rateLimitedCount`.
 */
class Drive {
  nodes = new Map([[ROOT_ID, {id: ROOT_ID, parentId: null, name: ''}]]);
  counter = 0;
  isFull = false;
  rateLimitedCount = 0;
  requests = [];

  constructor(provider, login) {
    this.provider = provider;
    this.login = login;
  }

  listChildren(parentId) {
    return [...this.nodes.values()].filter(node => node.parentId === parentId);
  }

  /** Only WebDAV distinguishes names by case. */
  findChild(parentId, name) {
    const foldCase = text =>
      this.provider === 'webdav' ? text : text.toLowerCase();
    return this.listChildren(parentId).find(
      node => foldCase(node.name) === foldCase(name),
    );
  }

  findByPath(segments) {
    return segments.reduce(
      (parent, name) => parent && this.findChild(parent.id, name),
      this.nodes.get(ROOT_ID),
    );
  }

  /** Creates the node, or stores a new version of it. */
  writeNode(parentId, name, bytes) {
    this.counter += 1;
    const node = this.findChild(parentId, name) ?? {
      id: String(this.counter),
      parentId,
      name,
    };
    this.nodes.set(node.id, {...node, bytes, version: this.counter});
    return this.nodes.get(node.id);
  }

  writeByPath(segments, bytes) {
    let parentId = ROOT_ID;
    for (const name of segments.slice(0, -1)) {
      parentId = (
        this.findChild(parentId, name) ?? this.writeNode(parentId, name)
      ).id;
    }
    return this.writeNode(parentId, segments.at(-1), bytes);
  }

  removeNode(id) {
    this.listChildren(id).forEach(child => this.removeNode(child.id));
    this.nodes.delete(id);
  }
}

module.exports = {calculateHash, Drive, ROOT_ID};
