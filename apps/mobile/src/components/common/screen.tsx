import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, type Ref, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WorkAlert } from '@/components/technician/work-alert';
import { AboveKeyboard } from '@/components/ui/keyboard';
import { CappedText } from '@/components/ui/text';
import { setPageTitle } from '@/lib/page-title';

import { DemoNotice, OfflineBanner } from './notices';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { TabShellContext } from './shell-context';

const widths = { narrow: 'max-w-[480px]', regular: 'max-w-[720px]', wide: 'max-w-[1100px]' };

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays under the thumb and above the keyboard: the main action, or a composer. */
  footer?: ReactNode;
  /** Between the header and the body, and does not scroll: Tabs or a ProgressBar. */
  pinned?: ReactNode;
  /** False for a body that scrolls by itself, such as a FlashList. It then has no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  width?: keyof typeof widths;
  /** For a screen that draws its own level 1 heading. */
  headerHidden?: boolean;
  className?: string;
  footerClassName?: string;
  testID?: string;
}

/** The frame of every screen. It shows the offline banner and the demo notice by itself. */
export function Screen({
  children,
  footer,
  pinned,
  scroll = true,
  scrollRef,
  onRefresh,
  width = 'regular',
  headerHidden,
  className,
  footerClassName,
  testID,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const overTabBar = Boolean(use(TabShellContext)?.openMenu);
  const bottomInset = overTabBar ? 0 : insets.bottom;
  const column = cn('w-full self-center', widths[width]);
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <AboveKeyboard closedInset={bottomInset}>
      <View testID={testID} className="flex-1 bg-page">
        <View className={headerHidden ? 'bg-page' : 'bg-card'} style={{ height: insets.top }} />
        <PageTitle title={header.title} />
        <DemoNotice />
        {headerHidden ? null : <ScreenHeader {...header} />}
        <OfflineBanner />
        <View role="main" className="flex-1">
          <WorkAlert />
          {pinned ? <View className={column}>{pinned}</View> : null}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerClassName="grow"
            >
              <View className={cn(column, 'grow gap-4 p-4', className)}>{children}</View>
            </ScrollView>
          ) : (
            <View className={cn(column, 'flex-1', className)}>{children}</View>
          )}
          {footer ? (
            <View className="border-t border-line bg-card">
              <View className={cn(column, 'gap-2 px-4 py-3', footerClassName)}>
                <CappedText value>{footer}</CappedText>
              </View>
            </View>
          ) : null}
        </View>
        <View className={footer ? 'bg-card' : 'bg-page'} style={{ height: bottomInset }} />
      </View>
    </AboveKeyboard>
  );
}

/** A part of its own, since whatever follows the focus is drawn again as the stack changes. */
function PageTitle({ title }: { title: string }) {
  const pageTitle = useTranslation().t('page_title', { title });
  useFocusEffect(useCallback(() => setPageTitle(pageTitle), [pageTitle]));
  return null;
}

function usePullToRefresh(onRefresh: ScreenProps['onRefresh']) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
