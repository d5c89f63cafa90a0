import { readConfig } from './core/config';
import { startServer } from './server';

try {
  const server = await startServer(readConfig(process.env));
  let closing: Promise<void> | undefined;
  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on.
  const stop = (): void => {
    closing ??= server.close().then(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
  console.log(`Key & Tempo is listening on ${server.address}`);
} catch (error) {
  console.error(`The server cannot start: ${(error as Error).message}`);
  process.exit(1);
}
