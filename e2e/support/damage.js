/** Empties the structure file of the only document. With `losesPageIds`, also removes the backup of its page ids. */
function damageStructureFile(page, {losesPageIds = false} = {}) {
  return page.evaluate(async removesPageIds => {
    const {fileSystem, keyValueStorage} = window.keelmarkPreview.services;
    const keys = await keyValueStorage.getAllKeys();
    const findKey = collection =>
      keys.find(key => key.includes(`/${collection}/`));
    const json = await keyValueStorage.getItem(findKey('documents'));
    await fileSystem.writeText(JSON.parse(json).structurePath, '');
    if (removesPageIds) {
      await keyValueStorage.removeItem(findKey('pageIds'));
    }
  }, losesPageIds);
}

module.exports = {damageStructureFile};
