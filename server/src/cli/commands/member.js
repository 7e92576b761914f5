import { subcommandsIn } from '../subcommands.js';

const addSubcommands = await subcommandsIn('member');

export default function addMember(program) {
  addSubcommands(program.command('member').description('add and manage a lodge’s members'));
}
