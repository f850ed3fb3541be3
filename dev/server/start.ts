import { findFreePort, getPreviewUrl, spawnMetro, waitUntilServing } from './metro';

const DEFAULT_PORT = 8081;

async function startDevServer(): Promise<void> {
  const port = await findFreePort(DEFAULT_PORT);
  const metro = spawnMetro(port, 'inherit');
  metro.on('exit', (code) => process.exit(code));
  process.on('SIGTERM', () => metro.kill());
  await waitUntilServing(metro, port);
  console.log(`\nPreview in a browser: ${getPreviewUrl(port)}\n`);
}

void startDevServer();
