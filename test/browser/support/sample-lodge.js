import { furnishLodge } from '#dev/samples/furnish';
import { SAMPLE_LODGES } from '#dev/samples/lodges';

/** A new lodge that looks like one of the samples, under a number of its own. */
export async function addSampleLodge(
  server,
  { sample = 0, roll, events, content, number, ...changes } = {},
) {
  const details = { ...SAMPLE_LODGES[sample].details, ...changes };
  const lodge = await server.addLodge({ ...details, ...(number && { number }) });
  const admin = (...request) => server.admin(lodge, ...request);
  const furniture = await furnishLodge(admin, sample, { roll, events, content });
  return { ...lodge, ...server.app.lodges.byId(lodge.lodgeId), ...furniture };
}
