import fastifyPlugin from 'fastify-plugin';
import { refuseRoll } from './limits.js';
import { planImport } from './plan.js';

async function roll(app) {
  app.decorate('roll', {
    /** The readers are loaded on first use, since most days no lodge imports a roll. */
    read: async (bytes) => (await import('./read-roll.js')).readRoll(bytes),

    preview: (actor, readRoll) => planImport(app, actor, readRoll),

    /** Rows are matched inside the write, so two imports at once add nobody twice. */
    import: (actor, readRoll) =>
      app.write(() => {
        const plan = planImport(app, actor, readRoll);
        if (plan.faults.length > 0) throw refuseRoll(...plan.faults);
        for (const { memberId, changes } of plan.updates)
          app.members.change(actor, memberId, changes);
        app.members.insertMany(
          actor,
          plan.additions.map(({ row, ...details }) => details),
        );
        return plan;
      }),
  });
}

export default fastifyPlugin(roll, { name: 'roll' });
