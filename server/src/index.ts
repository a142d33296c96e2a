import { parseConfig } from './config';
import { createServer } from './createServer';
import { runCommand } from './runCommand';

runCommand(async () => {
  const config = parseConfig(process.env);
  const server = await createServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'shutting down');
      runCommand(() => server.close());
    });
  }
  await server.listen({ host: config.host, port: config.port });
});
