import { subcommandsIn } from '../subcommands.js';

const addSubcommands = await subcommandsIn('event');

export default function addEvent(program) {
  addSubcommands(program.command('event').description('publish events and see who is coming'));
}
