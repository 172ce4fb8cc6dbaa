import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { MDNS_SERVICE } from '../lib/protocol/discovery';

interface ManifestElement {
  $: Record<string, string>;
}

// `introspect` runs the config plugins, and so gives the Info.plist and manifest of a real build.
const config = JSON.parse(execSync('expo config --type introspect --json', { encoding: 'utf8' }));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission'].map(({ $ }: ManifestElement) => $['android:name']);

assert(ios.infoPlist.NSBonjourServices.includes(`_${MDNS_SERVICE.type}._${MDNS_SERVICE.protocol}`));
assert.match(ios.infoPlist.NSLocalNetworkUsageDescription, /scoreboard/);
assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true);
assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Automatic');
assert.equal(config.ios.supportsTablet, true);

assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
assert(permissions.includes('android.permission.CHANGE_WIFI_MULTICAST_STATE'));
assert(!permissions.includes('android.permission.ACCESS_LOCAL_NETWORK'));

console.log('The resolved iOS and Android configuration is correct.');
