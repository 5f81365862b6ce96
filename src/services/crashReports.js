import {
  captureException,
  createReactNativeRewriteFrames,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import release from '../../release.json';
import {bareCrashEvent} from './crashEvent';

// Events made by the native SDKs bypass beforeSend and describe the device, so
// everything that makes one is off. The native side only queues and sends.
const NOTHING_BUT_ERRORS = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  enableAppHangTracking: false,
  enableAppStartTracking: false,
  enableAutoBreadcrumbTracking: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableCaptureFailedRequests: false,
  enableNativeCrashHandling: false,
  enableNativeFramesTracking: false,
  enableNdk: false,
  enableNetworkBreadcrumbs: false,
  enableStallTracking: false,
  enableWatchdogTerminationTracking: false,
};

export const startCrashReports = () => {
  if (!release.sentryDsn) {
    return;
  }
  init({
    ...NOTHING_BUT_ERRORS,
    dsn: release.sentryDsn,
    release: `${release.appId}@${release.version}+${release.buildNumber}`,
    dist: String(release.buildNumber),
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: bareCrashEvent,
  });
};

export const reportError = error => {
  if (release.sentryDsn) {
    captureException(error);
  }
};
