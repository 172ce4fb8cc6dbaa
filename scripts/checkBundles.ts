import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_PIN } from '../dev/server/identity';

const MAX_BUNDLE_BYTES = 5_500_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const DEV_ONLY_SOURCE =
  /^\/?(dev|tests|e2e|benchmarks)\/|node_modules\/(socket\.io|bonjour-service)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/native/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${directory} has no .hbc file`);

  const bundle = readFileSync(path.join(directory, bundleName));
  const sourceMap = readFileSync(path.join(directory, `${bundleName}.map`), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };

  assert.equal(
    bundle.readBigUInt64LE(0),
    HERMES_MAGIC_NUMBER,
    `${bundleName} is not Hermes bytecode`,
  );
  assert(
    sources.includes('/lib/services/zeroconfDiscovery.ts'),
    `${platform} lacks native discovery`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_ONLY_SOURCE.test(source)),
    [],
  );
  assert(!bundle.includes(TEST_PIN), `${bundleName} contains TEST_PIN`);
  assert(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${bundleName} has ${bundle.length} bytes, over ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
