const { AndroidConfig, withEntitlementsPlist } = require("expo/config-plugins");

/** Libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-network, for the phone's IP address.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store, for values behind a fingerprint.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications, for remote push and the install referrer.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications, for a number on the app's icon.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** List this plugin first: the changes of earlier plugins are applied later. */
module.exports = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(
      config,
      UNUSED_PERMISSIONS,
    ),
    (entitlements) => {
      // Notifications are all local, and a free Apple team cannot sign for push.
      delete entitlements.modResults["aps-environment"];
      return entitlements;
    },
  );
