const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

const setManifestElement = require('./setManifestElement');
const withAndroidSources = require('./withAndroidSources');

function createIntentFilter(action) {
  return { action: [{ $: { 'android:name': action } }] };
}

function createMetaData(name, resource) {
  return { $: { 'android:name': name, 'android:resource': resource } };
}

const WIDGET_RECEIVER = {
  $: {
    'android:name': '.CaptureWidgetProvider',
    'android:exported': 'false',
    'android:label': '@string/capture_widget_name',
  },
  'intent-filter': [createIntentFilter('android.appwidget.action.APPWIDGET_UPDATE')],
  'meta-data': [createMetaData('android.appwidget.provider', '@xml/capture_widget_info')],
};

const TILE_SERVICE = {
  $: {
    'android:name': '.VoiceTileService',
    'android:exported': 'true',
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    'android:icon': '@drawable/capture_icon_voice',
    'android:label': '@string/capture_voice_long',
  },
  'intent-filter': [createIntentFilter('android.service.quicksettings.action.QS_TILE')],
};

const TRAMPOLINE_ACTIVITY = {
  $: {
    'android:name': '.ShortcutTrampolineActivity',
    'android:exported': 'false',
    'android:taskAffinity': '',
    'android:excludeFromRecents': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
};

const SHORTCUTS_META_DATA = createMetaData('android.app.shortcuts', '@xml/capture_shortcuts');

function withManifestEntries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    setManifestElement(application, 'receiver', WIDGET_RECEIVER);
    setManifestElement(application, 'service', TILE_SERVICE);
    setManifestElement(application, 'activity', TRAMPOLINE_ACTIVITY);
    setManifestElement(mainActivity, 'meta-data', SHORTCUTS_META_DATA);
    return modConfig;
  });
}

function withReplayedLinkGuard(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    discardReplayedLink(intent, savedInstanceState)',
      tag: 'replayed-link-guard',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

/** Adds the home-screen widget, the launcher shortcuts and the Quick Settings tile. */
module.exports = function withAndroidEntryPoints(config) {
  return withPlugins(config, [[withAndroidSources, 'capture'], withManifestEntries, withReplayedLinkGuard]);
};
