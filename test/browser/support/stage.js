import { startPreview } from '#dev/preview/host/server';
import { startLodgeServer } from '#test/support/lodge-server';
import { launchChromium } from './chromium.js';
import { openPhone } from './phone.js';
import { addSampleLodge } from './sample-lodge.js';

/** A real server, the preview in front of it, and a Chromium in which to open phones. */
export async function openStage({ env, server: givenServer } = {}) {
  const endings = [];
  async function close() {
    while (endings.length > 0) await endings.pop()();
  }

  try {
    const server = givenServer ?? (await startLodgeServer({ env }));
    if (!givenServer) endings.push(() => server.stop());
    const { url, stop } = await startPreview({ serverUrl: server.url });
    endings.push(stop);
    const browser = await launchChromium();
    endings.push(() => browser.close());

    return {
      server,
      url,
      browser,
      close,
      openPhone: (options) => openPhone({ browser, server, url }, options),
      addSampleLodge: (options) => addSampleLodge(server, options),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
