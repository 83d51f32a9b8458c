import { CATEGORIES, type Category } from '@repair/contract/categories';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/common/category-icons';
import { Chip } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';

interface CategoryPickerProps {
  label: string;
  value: Category[];
  onChange: (value: Category[]) => void;
  error?: string;
}

export function CategoryPicker({ value, onChange, ...frame }: CategoryPickerProps) {
  const { t } = useTranslation('categories');
  const toggle = (tapped: Category) =>
    onChange(CATEGORIES.filter((category) => value.includes(category) !== (category === tapped)));

  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(category)}
            icon={categoryIcons[category]}
            selected={value.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
