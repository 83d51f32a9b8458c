import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { PlanSection } from '@/components/community/plan-section';
import { AccountSection } from '@/components/settings/account-section';
import { DeletionSection } from '@/components/settings/deletion-section';
import { LanguageSection } from '@/components/settings/language-section';
import { NotificationSection } from '@/components/settings/notification-section';
import { SignOutSection } from '@/components/settings/sign-out-section';
import { ThemeSection } from '@/components/settings/theme-section';
import { useUser } from '@/stores/session';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) return null;
  return (
    <Screen title={t('navigation.settings')}>
      <AccountSection user={user} />
      <NotificationSection user={user} />
      <ThemeSection />
      <LanguageSection />
      <PlanSection user={user} />
      <SignOutSection />
      <DeletionSection user={user} />
    </Screen>
  );
}
