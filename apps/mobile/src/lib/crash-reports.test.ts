import { fakeCrashlytics } from '@testing/fakes/@react-native-firebase/crashlytics';
import { fakeBuild } from '@testing/fakes/expo-constants';

import { reportCrash, startCrashReports } from '@/lib/crash-reports';

test('a report has the type and place of the error, and nothing that was typed', async () => {
  fakeBuild.crashReports = true;
  const error = new TypeError('Cannot read "Diabetic\n    at 12 Elm St:3:4"');
  reportCrash(Object.assign(error, { config: { headers: { Authorization: 'Bearer secret' } } }));
  await startCrashReports();

  const [report] = fakeCrashlytics.recorded;
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('crash-reports.test.ts');
  expect(report.stack + JSON.stringify(report)).not.toMatch(/Diabetic|Elm|secret/);
});

test('a build without Firebase never loads it', async () => {
  let fresh;
  jest.isolateModules(() => (fresh = require('@/lib/crash-reports')));
  expect(await fresh.startCrashReports()).toBeNull();
});
