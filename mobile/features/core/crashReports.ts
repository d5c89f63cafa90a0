import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

const ERROR_CODE = /^[A-Za-z_]+$/;

/**
 * A message can quote a title, a file name or an address, and so can the metadata made from a
 * thrown value. Only the error's class, code and stack are sent.
 */
function withholdText(event: Event): void {
  const code: unknown = event.originalError?.code;
  const message = typeof code === 'string' && ERROR_CODE.test(code) ? code : '';
  for (const error of event.errors) error.errorMessage = message;
  // Left unset, Bugsnag records the address that the report came from.
  event.request = { clientIp: '[REDACTED]' };
}

/** Sends unhandled errors to Bugsnag, which queues them while it cannot be reached. */
export function startCrashReports(apiKey: string | undefined): void {
  if (!apiKey || Bugsnag.isStarted()) return;
  // Bugsnag watches the network through NetInfo, which would otherwise poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would hold request addresses and console output.
    enabledBreadcrumbTypes: [],
    // Every value in the metadata.
    redactedKeys: [/./],
    onError: withholdText,
  });
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error, (event) => void (event.unhandled = true));
}

/** For an error that the app caught and carried on from. */
export function reportError(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
