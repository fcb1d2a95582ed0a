type ConsumeUse = (subject: string) => Promise<void>;

interface Batch {
  readonly reservation: Promise<void>;
  remainingCount: number;
}

/**
 * Calls `reserveBatch` once for every `batchSize` uses by a subject. A batch is
 * reserved before it is used, so no use goes uncounted. Holds at most one entry
 * per subject, so the subjects must be a bounded set.
 */
export function batchReservations(
  batchSize: number,
  reserveBatch: ConsumeUse,
): ConsumeUse {
  const batchesBySubject = new Map<string, Batch>();

  return async (subject) => {
    const batch = batchesBySubject.get(subject) ?? {
      reservation: reserveBatch(subject),
      remainingCount: batchSize,
    };
    batch.remainingCount -= 1;
    if (batch.remainingCount > 0) batchesBySubject.set(subject, batch);
    else batchesBySubject.delete(subject);

    try {
      await batch.reservation;
    } catch (error) {
      batchesBySubject.delete(subject);
      throw error;
    }
  };
}
