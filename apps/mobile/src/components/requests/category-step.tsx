import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { CATEGORIES, type Category } from '@repair/contract/categories';
import { useFocusEffect } from 'expo-router';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { categoryIcons } from '@/components/common/category-icons';
import { EmergencyDisclaimer } from '@/components/common/emergency-dial-button';
import { IconDisc } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { openStep } from '@/hooks/use-request-steps';
import { LEAVE_FIRST } from '@/lib/requests/first-minutes';
import { locateAfresh } from '@/services/whereabouts';
import { startDraft } from '@/stores/draft';

import { StepScreen } from './step-screen';

/** It stays beneath the later steps, whose changes to the draft need not draw it again. */
export const CategoryStep = memo(function CategoryStep({
  chosen,
}: {
  chosen: Category | undefined;
}) {
  const { t } = useTranslation('requests');
  // Begun now, the position is usually known by the time the next step needs it.
  useFocusEffect(useCallback(() => void locateAfresh(), []));

  return (
    <StepScreen step="category" title={t('category.question')}>
      <View className="flex-row flex-wrap gap-2">
        {CATEGORIES.map((category) => (
          <CategoryTile key={category} category={category} isChosen={category === chosen} />
        ))}
      </View>
      <EmergencyDisclaimer />
    </StepScreen>
  );
});

function pick(category: Category) {
  startDraft(category);
  openStep('details');
}

interface CategoryTileProps {
  category: Category;
  isChosen: boolean;
}

const CategoryTile = memo(function CategoryTile({ category, isChosen }: CategoryTileProps) {
  const { t } = useTranslation('categories');
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  return (
    <Tappable
      label={t(category)}
      onPress={() => pick(category)}
      className={cn(
        'min-h-18 min-w-[8.5rem] shrink grow flex-row items-center gap-2.5 rounded-xl border px-2.5 py-2',
        'max-[359px]:gap-1 max-[359px]:px-1.5',
        hasLargeText ? 'basis-full' : 'basis-[45%]',
        isChosen ? 'border-info-ink bg-info-wash' : 'border-line bg-card',
      )}
    >
      <IconDisc
        as={categoryIcons[category]}
        tone={LEAVE_FIRST.includes(category) ? 'danger' : 'primary'}
      />
      <Text variant="strong" className="flex-1 max-[379px]:text-sm">
        {t(category)}
      </Text>
    </Tappable>
  );
});
