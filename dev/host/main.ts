/** `npm run dev`: serves the dev entry with Expo and runs the engine for it. */
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';

import {buildEngine} from './buildEngine';
import {type EngineBuild, startControlServer} from './controlServer';
import {parsePort, parseTunnelAddress} from './options';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const PARENT_POLL_INTERVAL_MS = 500;

/** Expo would move to another port, whose pages the control socket refuses. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is not available. Choose another: npm run dev -- --port NUMBER`,
    );
  }
  await once(server.close(), 'close');
}

async function prepareEngine(tunnelAddress: string): Promise<EngineBuild> {
  const buildController = new AbortController();
  process.once('exit', () => buildController.abort());
  try {
    const executablePath = await buildEngine(buildController.signal);
    console.log(`Engine ready: the tunnel will listen on ${tunnelAddress}.`);
    return {isBuilt: true, executablePath};
  } catch (error) {
    const reason = (error as Error).message;
    console.log(`${reason}, so the app runs on the scripted fake.`);
    return {isBuilt: false, reason};
  }
}

/** npm passes a signal only to its shell, which dies without passing it on. */
function exitWithParent(): void {
  const parentProcessId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentProcessId) {
      process.kill(process.pid, 'SIGTERM');
    }
  }, PARENT_POLL_INTERVAL_MS);
}

/** Resolves Expo's exit status. */
async function runExpo(args: string[], controlPort: number): Promise<number> {
  const expo = fork(
    path.join(__dirname, 'expoProcess.js'),
    ['start', DEV_DIRECTORY, '--offline', ...args],
    {
      execArgv: [],
      env: {...process.env, EXPO_PUBLIC_CONTROL_PORT: String(controlPort)},
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill('SIGTERM'));
  }
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 1;
}

async function runDevCommand(args: string[]): Promise<number> {
  const pagePort = parsePort(args);
  const tunnelAddress = parseTunnelAddress(
    process.env.TETHERLINE_TUNNEL_ADDRESS,
  );
  await assertPortIsFree(pagePort);
  exitWithParent();
  const controlServer = await startControlServer({
    pagePort,
    tunnelAddress,
    engineBuild: prepareEngine(tunnelAddress),
  });
  const {port: controlPort} = controlServer.address() as AddressInfo;
  return runExpo([...args, '--port', String(pagePort)], controlPort);
}

// Each engine exits when its stdin closes with this process.
runDevCommand(process.argv.slice(2)).then(
  exitCode => process.exit(exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
