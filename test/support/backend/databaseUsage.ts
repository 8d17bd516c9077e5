import {Firestore, Query, WriteBatch} from 'firebase-admin/firestore';

export interface DatabaseUsage {
  /** The longest chain of sequential requests; concurrent ones count once. */
  roundTripCount: number;
  requestCount: number;
  /** As billed: a missing document and an empty query each count as one. */
  readCount: number;
  writeCount: number;
}

/** Counts this process's Firestore requests during `operation`. Run one at a time. */
export const measureDatabaseUsage = async (
  operation: () => Promise<unknown>,
): Promise<DatabaseUsage> => {
  const usage = {
    roundTripCount: 0,
    requestCount: 0,
    readCount: 0,
    writeCount: 0,
  };
  const countRequest = async <Result>(request: Promise<Result>) => {
    const roundTripNumber = usage.roundTripCount + 1;
    usage.requestCount += 1;
    try {
      return await request;
    } finally {
      usage.roundTripCount = Math.max(usage.roundTripCount, roundTripNumber);
    }
  };

  // A document reference's own get, set and update go through these methods.
  const {getAll} = Firestore.prototype;
  const {get} = Query.prototype;
  const {commit} = WriteBatch.prototype;
  Firestore.prototype.getAll = async function (...references) {
    const snapshots = await countRequest(getAll.apply(this, references));
    usage.readCount += snapshots.length;
    return snapshots;
  };
  Query.prototype.get = async function () {
    const snapshot = await countRequest(get.call(this));
    usage.readCount += Math.max(1, snapshot.size);
    return snapshot;
  };
  WriteBatch.prototype.commit = async function () {
    const results = await countRequest(commit.call(this));
    usage.writeCount += results.length;
    return results;
  };

  try {
    await operation();
    return usage;
  } finally {
    Firestore.prototype.getAll = getAll;
    Query.prototype.get = get;
    WriteBatch.prototype.commit = commit;
  }
};
