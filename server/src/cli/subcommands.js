import fs from 'node:fs';

/** Loads a folder whose files each add subcommands, and gives a function that adds them all. */
export async function subcommandsIn(name) {
  const folder = new URL(`${name}/`, import.meta.url);
  const modules = await Promise.all(
    fs.readdirSync(folder).map((file) => import(new URL(file, folder))),
  );
  return (command) => modules.forEach(({ default: add }) => add(command));
}

export const lodgeSubcommand = (parent, name) =>
  parent.command(name).requiredOption('--lodge <number>', 'the lodge’s number');
