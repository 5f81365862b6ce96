// The browser preview reports nothing.
export const startCrashReports = () => {};

export const reportError = () => {};
