import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { Bonjour } from 'bonjour-service';
import * as z from 'zod';
import { DEFAULT_PORT, MDNS_SERVICE, MDNS_VERSION_KEY } from '../lib/protocol/discovery';
import { startFakeServer } from './fakeServer';
import { SERVER_HOST, SERVER_NAME, TEST_PIN } from './server/identity';
import { SCENARIOS, type ScenarioName } from './server/scenarios';

const delaySchema = z.coerce.number().min(0).default(0);
const optionsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  lan: z.boolean().default(false),
  scenario: z.enum(Object.keys(SCENARIOS) as ScenarioName[]).default('default'),
  'ack-delay': delaySchema,
  'state-delay': delaySchema,
  refuse: z.array(z.string()).default([]),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      lan: { type: 'boolean' },
      scenario: { type: 'string' },
      'ack-delay': { type: 'string' },
      'state-delay': { type: 'string' },
      refuse: { type: 'string', multiple: true },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function advertiseServer(port: number, version: string) {
  const bonjour = new Bonjour();
  bonjour.publish({
    ...MDNS_SERVICE,
    name: SERVER_NAME,
    // The default is the bare hostname, which mDNS clients cannot resolve.
    host: 'touchline-fake-server.local',
    port,
    txt: { [MDNS_VERSION_KEY]: version },
  });
  // Withdraws the advert on Ctrl-C, so that phones do not list a stopped server.
  process.once('SIGINT', () => bonjour.unpublishAll(() => process.exit()));
}

async function runServer() {
  const options = parseOptions();
  const server = await startFakeServer({
    port: options.port,
    host: options.lan ? '0.0.0.0' : SERVER_HOST,
    scenario: options.scenario,
    faults: {
      ackDelayMs: options['ack-delay'],
      stateDelayMs: options['state-delay'],
      refusedTypes: options.refuse,
    },
  });
  if (options.lan) advertiseServer(server.port, server.version);

  console.log(`Board page  http://${SERVER_HOST}:${server.port}`);
  console.log(`PIN ${TEST_PIN}`);
  console.log('Enter "drop" to toggle dropping all traffic, or "revoke" to revoke every token.');

  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim() === 'revoke') server.revokeTokens();
    if (line.trim() !== 'drop') return;
    server.faults.isDroppingTraffic = !server.faults.isDroppingTraffic;
    console.log(server.faults.isDroppingTraffic ? 'Dropping all traffic' : 'Traffic restored');
  });
}

runServer().catch((error: Error) => {
  console.error(`Cannot start the fake server: ${error.message}`);
  process.exit(1);
});
