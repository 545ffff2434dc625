// Runs `expo start` on this project, passing on any command-line arguments.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

// Headless mode skips the desktop debugger's download, but also the QR code that a terminal shows.
const headlessEnvironment = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };

const expoProcess = spawn(
  process.execPath,
  [expoCliPath, 'start', import.meta.dirname, ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, ...headlessEnvironment } },
);
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => expoProcess.kill(signal));
}
