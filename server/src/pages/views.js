import view from '@fastify/view';
import fastifyPlugin from 'fastify-plugin';
import { counted } from '#protocol/counted';
import { degreeName } from '#protocol/degrees';
import { standingOf } from '#server/plugins/app/invitations/standing';
import { audience, timesIn } from '#server/wording';
import { takeMessages } from './cookies.js';
import { TEMPLATE_FOLDER, templates } from './templates.js';

function signedInFrame(app, { actor, url }) {
  const lodge = app.lodges.get(actor);
  return {
    actor,
    lodge,
    crest: lodge.crestUrl && new URL(lodge.crestUrl).pathname,
    section: /^\/admin(\/\w+)?/.exec(url)?.[0],
    ...timesIn(lodge.timeZone),
  };
}

async function views(app) {
  await app.register(view, {
    engine: { eta: templates },
    root: TEMPLATE_FOLDER,
    production: true,
    defaultContext: { audience, counted, degreeName, standingOf },
  });

  /** Renders a template with all that the layout round it needs. */
  app.decorateReply('page', function page(template, content) {
    return this.view(template, {
      csrfToken: this.generateCsrf(),
      ...takeMessages(this.request, this),
      ...(this.request.actor && signedInFrame(app, this.request)),
      ...content,
    });
  });
}

export default fastifyPlugin(views);
