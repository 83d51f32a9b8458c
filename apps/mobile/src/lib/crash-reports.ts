import Constants from 'expo-constants';

const STACK_FRAME = /^\s+at .*(:\d+:\d+|native)\)?$/;

/** A message may quote what someone typed, so a report holds only the error's type and place. */
function withoutMessage(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error();
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

// Without its configuration files Firebase is not linked, and loading it would throw.
async function loadCrashlytics() {
  if (!Constants.expoConfig?.extra?.crashReports) return null;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Crashlytics has just made itself the handler of uncaught errors.
  const recordUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    recordUncaught(__DEV__ ? error : withoutMessage(error), isFatal),
  );
  return (error: unknown) => recordError(crashlytics, withoutMessage(error));
}

let loading: ReturnType<typeof loadCrashlytics> | undefined;

export const startCrashReports = () => (loading ??= loadCrashlytics().catch(() => null));

export const reportCrash = (error: unknown) =>
  void startCrashReports().then((record) => record?.(error));
