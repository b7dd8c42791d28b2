import {openDB} from 'idb';
import {createKeyValueStorageStandIn} from '../../standIns/createKeyValueStorageStandIn';
import {storageFullCondition} from './conditions';

const database = await openDB('keelmark-values', 1, {
  upgrade: newDatabase => newDatabase.createObjectStore('values'),
});

const entryStore = {
  listKeys: () => database.getAllKeys('values'),

  getValues(keys) {
    const {store} = database.transaction('values');
    return Promise.all(keys.map(key => store.get(key)));
  },

  setEntries(entries) {
    const transaction = database.transaction('values', 'readwrite');
    entries.forEach(([key, value]) => transaction.store.put(value, key));
    transaction.commit();
    return transaction.done;
  },

  removeKeys(keys) {
    const transaction = database.transaction('values', 'readwrite');
    keys.forEach(key => transaction.store.delete(key));
    transaction.commit();
    return transaction.done;
  },
};

export const keyValueStorage = createKeyValueStorageStandIn({
  entryStore,
  isStorageFull: storageFullCondition.isActive,
});
