import { subcommandsIn } from '../subcommands.js';

const addSubcommands = await subcommandsIn('lodge');

export default function addLodge(program) {
  addSubcommands(program.command('lodge').description('add and manage the lodges on this server'));
}
