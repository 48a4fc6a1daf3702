// Runs the server on the local network, beside Expo's development server, for a real phone.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root } from './run.js';

const port = process.env.PORT ?? '3000';
const mobile = join(root, 'mobile');
const expoCommand = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');

const server = spawn(process.execPath, ['dist/server.js'], {
  cwd: root,
  env: { HOST: '0.0.0.0', ...process.env, PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, [expoCommand, 'start', ...process.argv.slice(2)], {
  cwd: mobile,
  env: { ...process.env, EXPO_PUBLIC_API_PORT: port },
  stdio: 'inherit',
});

function stopBoth(code) {
  process.exitCode ??= typeof code === 'number' ? code : 0;
  server.kill();
  expo.kill();
}
for (const child of [server, expo]) child.on('exit', stopBoth);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
