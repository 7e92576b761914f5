export default function addServe(program) {
  program
    .command('serve')
    .description('run the server; PORT names the port (default: 8357)')
    .action(async () => {
      const { readSettings } = await import('#server/settings');
      const { serve } = await import('#server/server');
      await serve(readSettings());
    });
}
