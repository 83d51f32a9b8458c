import { resettable } from '../../resettable';

export const fakeCrashlytics = resettable(() => ({ recorded: [] }));

export const getCrashlytics = () => fakeCrashlytics;
export const recordError = (crashlytics, error) => void crashlytics.recorded.push(error);
