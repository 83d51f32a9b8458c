// Crashlytics has no web version. React has already logged the error to the console.
export const startCrashReports = async () => null;
export const reportCrash = () => undefined;
