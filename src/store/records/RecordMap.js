/**
 * An immutable map from id to record, in insertion order. `withRecords` copies one array,
 * where copying a `Map` would hash every id again on each edit.
 */
export class RecordMap {
  /**
   * Records are never removed, so an id keeps its index and successive versions share
   * `indexById`. An id that a later version added points past the end of `records`.
   */
  constructor(records = [], indexById = new Map()) {
    this.records = records;
    this.indexById = indexById;
  }

  get(id) {
    return this.records[this.indexById.get(id)];
  }

  has(id) {
    return this.get(id) !== undefined;
  }

  values() {
    return this.records.values();
  }

  /** Returns a version in which each of `newRecords` replaces the record with its id, or is appended. */
  withRecords(newRecords) {
    const records = this.records.slice();
    const hasLaterIds = this.indexById.size > records.length;
    const indexById = hasLaterIds
      ? new Map(records.map((record, index) => [record.id, index]))
      : this.indexById;
    for (const record of newRecords) {
      if (!indexById.has(record.id)) {
        indexById.set(record.id, records.length);
      }
      records[indexById.get(record.id)] = record;
    }
    return new RecordMap(records, indexById);
  }
}
