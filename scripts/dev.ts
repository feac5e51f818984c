import { spawn } from 'node:child_process';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const expoCli = require.resolve('expo/bin/cli');

// Only the phone server gets the terminal, which it needs for the QR code and its key commands.
const phoneServer = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
const previewServer = spawn(process.execPath, [expoCli, 'start', 'dev', '--port', PREVIEW_PORT], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
previewServer.stdout.pipe(process.stdout);
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

const servers = [phoneServer, previewServer];
const stopServers = () => servers.forEach((server) => server.kill());
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);
for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
