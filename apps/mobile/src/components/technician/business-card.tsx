import type { Category } from '@repair/contract/categories';
import type { Technician } from '@repair/contract/technicians';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { categoryIcons } from '@/components/common/category-icons';
import { Card, Divider } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tones';
import { formatDate, formatDistance, formatMoney, formatNumber } from '@/lib/format';

/** What is in force, with what waits for support beside it. The technician and support see the same. */
export function BusinessCard({ technician }: { technician: Technician }) {
  const { t } = useTranslation('technician');
  const { currency } = useService();
  const { licenceNo, insuranceExpiry, categories, rating, ratingCount } = technician;
  const asked = technician.pendingChange ?? technician;
  const added = asked.categories.filter((category) => !categories.includes(category));
  const money = (minor: number | null) => minor !== null && formatMoney(minor, currency);
  const terms = [
    { label: t('fields.radius'), value: formatDistance(technician.radiusKm) },
    { label: t('fields.call_out_fee'), value: money(technician.callOutFeeMinor) },
    { label: t('fields.hourly_rate'), value: money(technician.hourlyRateMinor) },
    {
      label: t('fields.rating'),
      value:
        rating !== null &&
        t('business.rating', { rating: formatNumber(rating), count: ratingCount }),
    },
  ];

  return (
    <Card>
      <Text variant="strong" className="text-lg">
        {technician.businessName}
      </Text>
      <CategoryPills categories={categories} />
      {added.length > 0 ? (
        <Waiting>
          <CategoryPills categories={added} tone="warning" />
        </Waiting>
      ) : null}
      <Divider />
      <Credential label={t('fields.licence')} inForce={licenceNo} asked={asked.licenceNo} />
      <Credential
        label={t('fields.insured_until')}
        inForce={formatDate(insuranceExpiry)}
        asked={formatDate(asked.insuranceExpiry)}
      />
      {terms.map(({ label, value }) =>
        value ? <LabelledValue inline key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

function CategoryPills({ categories, tone }: { categories: Category[]; tone?: Tone }) {
  const { t } = useTranslation('categories');
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      {categories.map((category) => (
        <StatusPill key={category} tone={tone} icon={categoryIcons[category]} label={t(category)} />
      ))}
    </View>
  );
}

function Credential({ label, inForce, asked }: Record<'label' | 'inForce' | 'asked', string>) {
  return (
    <View className="gap-1.5">
      <LabelledValue inline label={label} value={inForce} />
      {asked === inForce ? null : (
        <Waiting>
          <Text variant="strong" tone="warning" className="shrink">
            {asked}
          </Text>
        </Waiting>
      )}
    </View>
  );
}

function Waiting({ children }: { children: ReactNode }) {
  const { t } = useTranslation('technician');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 rounded-lg bg-warning-wash px-3 py-2">
      <Text variant="small" tone="warning">
        {t('change.asked')}
      </Text>
      {children}
    </View>
  );
}
