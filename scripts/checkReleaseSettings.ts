/** Gradle and Xcode run this before a release build, with `android` or `ios` as the argument. */
import appJson from '../app.json';
import {version} from '../package.json';

const TEST_AD_PUBLISHER = 'ca-app-pub-3940256099942544';
const HTTPS_URL = /^https:\/\/\S+$/;

const platform = process.argv[2] === 'ios' ? 'ios' : 'android';
const {release, 'react-native-google-mobile-ads': ads} = appJson;
const adUnitKey = `${platform}AdUnitId` as const;
const adAppKey = `${platform}_app_id` as const;

const REQUIREMENTS: [isMet: boolean, message: string][] = [
  [
    HTTPS_URL.test(release.apiUrl) && !release.apiUrl.endsWith('/'),
    'release.apiUrl in app.json must be an https URL without a trailing slash.',
  ],
  [
    HTTPS_URL.test(release.termsUrl),
    'release.termsUrl in app.json must be an https URL.',
  ],
  [
    HTTPS_URL.test(release.privacyUrl),
    'release.privacyUrl in app.json must be an https URL.',
  ],
  [
    release.supportEmail.includes('@'),
    'release.supportEmail in app.json must be an email address.',
  ],
  [
    /^ca-app-pub-\d+\/\d+$/.test(release[adUnitKey]),
    `release.${adUnitKey} in app.json must be an AdMob ad unit id.`,
  ],
  [
    /^ca-app-pub-\d+~\d+$/.test(ads[adAppKey]),
    `${adAppKey} in app.json must be an AdMob app id.`,
  ],
  [
    platform !== 'ios' || process.env.MARKETING_VERSION === version,
    `MARKETING_VERSION differs from package.json's ${version}. Run pod install.`,
  ],
];

// Xcode lists the lines that start with "error:" or "warning:" as issues.
for (const [isMet, message] of REQUIREMENTS) {
  if (!isMet) {
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
}
if (
  [release[adUnitKey], ads[adAppKey]].some(id =>
    id.startsWith(TEST_AD_PUBLISHER),
  )
) {
  console.warn(
    "warning: app.json has Google's test ad ids, which earn nothing.",
  );
}
if (release.sentryDsn === '') {
  console.warn(
    'warning: release.sentryDsn in app.json is empty, so crash reports are off.',
  );
}
