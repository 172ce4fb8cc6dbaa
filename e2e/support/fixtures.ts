import { test as baseTest, expect } from '@playwright/test';
import { startRecordingServer } from '../../tests/support/recordingServer';
import { createDevice } from './device';

export const test = baseTest.extend({
  /** Starts a fake server that closes when the test ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
  startServer: async ({}, provide) => {
    const servers = [];
    await provide(async (options) => {
      const server = await startRecordingServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },

  server: async ({ startServer }, provide) => provide(await startServer()),

  /** Fails the test when the page throws. */
  device: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(await createDevice(page));
    expect(errors).toEqual([]);
  },

  /** A device in a browser context of its own, with separate storage. */
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await createDevice(await context.newPage()));
    await context.close();
  },
});

export { expect };
