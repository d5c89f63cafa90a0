// Bugsnag's Expo client cannot load in a browser, so the web build reports only to its console.

export function startCrashReports(_apiKey: string | undefined): void {}

export function reportCrash(error: Error): void {
  console.error(error);
}

export const reportError = reportCrash;
