// On Android, ML Kit sends usage metrics to Google through these components. Without them, it cannot.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RUNTIME = 'com.google.android.datatransport.runtime';
const UPLOADER = [
  ['service', `${RUNTIME}.backends.TransportBackendDiscovery`],
  ['service', `${RUNTIME}.scheduling.jobscheduling.JobInfoSchedulerService`],
  ['receiver', `${RUNTIME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, name] of UPLOADER) {
      const others = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[tag] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return mod;
  });
