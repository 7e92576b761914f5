/**
 * Returns `write(change)`, which runs a synchronous change all or nothing and resolves with its
 * result once that is on disk. Changes that arrive together share one commit, and so one fsync.
 */
export function groupCommits(connection) {
  let waiting = [];

  // Nested in the group's transaction this is a savepoint, so a refusal undoes only its own change.
  const runAlone = connection.transaction((change) => change());

  const runGroup = connection.transaction((group) =>
    group.map(({ change, resolve, reject }) => {
      try {
        const result = runAlone(change);
        return () => resolve(result);
      } catch (error) {
        // SQLite abandons the whole transaction on some faults, such as a full disk.
        if (!connection.inTransaction) throw error;
        return () => reject(error);
      }
    }),
  );

  function commit() {
    const group = waiting;
    waiting = [];
    try {
      for (const settle of runGroup.immediate(group)) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (change) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ change, resolve, reject }) === 1) setImmediate(commit);
    });
}
