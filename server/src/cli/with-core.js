/** Opens the data folder for one command. The imports wait until here so that --help is instant. */
export async function withCore(work) {
  const [{ buildCore }, { readSettings }] = await Promise.all([
    import('../app.js'),
    import('../settings.js'),
  ]);
  const app = await buildCore(readSettings(), { logStream: process.stderr });
  try {
    await app.ready();
    return await work(app);
  } finally {
    await app.close();
  }
}

/** Runs `work(app, actor)` for the lodge with this number, as an admin's request would. */
export const withLodge = (lodgeNumber, work) =>
  withCore((app) => {
    const { lodgeId } = app.lodges.byNumber(lodgeNumber);
    return work(app, { lodgeId, memberId: null, name: 'The cabletow command' });
  });
