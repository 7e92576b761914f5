#!/usr/bin/env node
import fs from 'node:fs';
import { Command } from 'commander';
import { manifest } from '../manifest.js';

const commandsFolder = new URL('commands/', import.meta.url);

const program = new Command('cabletow')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see the options.')
  .addHelpText('after', '\nCABLETOW_DATA names the data folder (default: ./cabletow-data).');

for (const file of fs.readdirSync(commandsFolder)) {
  const { default: addCommands } = await import(new URL(file, commandsFolder));
  addCommands(program);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
