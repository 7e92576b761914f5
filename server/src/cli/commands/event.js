import { addAdd } from '../event/add.js';
import { addAttendance } from '../event/attendance.js';
import { addCancel } from '../event/cancel.js';
import { addList } from '../event/list.js';

export default function addEvent(program) {
  const event = program.command('event').description('publish events and see who is coming');
  const subcommand = (name) =>
    event.command(name).requiredOption('--lodge <number>', 'the lodge’s number');
  for (const add of [addAdd, addList, addCancel, addAttendance]) add(subcommand);
}
