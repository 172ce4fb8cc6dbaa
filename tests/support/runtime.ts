import { SERVER_HOST, TEST_PIN } from '../../dev/server/identity';
import { createAppRuntime } from '../../lib/runtime/appRuntime';
import { createServices, registerCleanup, startServer } from './environment';
import { waitUntil } from './waiting';

/** Builds a runtime without screens, for behaviour that is easier to observe in the stores. */
export async function launchRuntime(services = createServices()) {
  const runtime = await createAppRuntime(services);
  const { session, feedback, scoreboard, optimistic } = runtime.stores;
  registerCleanup(runtime.dispose);
  return {
    ...runtime,
    getToastMessage: () => feedback.getState().toast?.message,
    getHomeScore: () => optimistic.getState().home ?? scoreboard.getState().scores?.home,
    waitForStatus: (status) => waitUntil(() => expect(session.getState().status).toBe(status)),
  };
}

export async function connectRuntime(server, services) {
  const runtime = await launchRuntime(services);
  await runtime.session.selectAddress({ host: SERVER_HOST, port: server.port });
  runtime.session.submitPin(TEST_PIN);
  await runtime.waitForStatus('connected');
  return runtime;
}

export async function launchConnectedRuntime(serverOptions, prepareServer = () => {}) {
  const server = await startServer(serverOptions);
  prepareServer(server);
  return { server, runtime: await connectRuntime(server) };
}

/** Closes `server` and starts a new one, with its initial state, on the same port. */
export async function restartServer(server, runtimes, prepareServer = () => {}) {
  await server.close();
  await Promise.all(runtimes.map((runtime) => runtime.waitForStatus('reconnecting')));
  const restartedServer = await startServer({ port: server.port });
  prepareServer(restartedServer);
  runtimes.forEach((runtime) => runtime.session.retryNow());
  await Promise.all(runtimes.map((runtime) => runtime.waitForStatus('connected')));
  return restartedServer;
}
