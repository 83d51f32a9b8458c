import type { RepairRequest } from '@repair/contract/requests';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { categoryIcons } from '@/components/common/category-icons';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Heading } from '@/components/ui/text';

interface RequestSummaryProps {
  request: Pick<
    RepairRequest,
    'category' | 'address' | 'precision' | 'accessDetails' | 'description'
  >;
  /** Beside the category: a pill or a button. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** What is wrong and where, as both the requester and the technician read it. */
export function RequestSummary({ request, trailing, children }: RequestSummaryProps) {
  const { t } = useTranslation(['requests', 'categories']);
  const { category, address, precision, accessDetails, description } = request;
  return (
    <Card testID="request-summary">
      <View className="flex-row flex-wrap items-center gap-3">
        <IconDisc as={categoryIcons[category]} tone="danger" />
        <Heading className="shrink grow basis-[7rem]">{t(`categories:${category}`)}</Heading>
        {trailing ? <View>{trailing}</View> : null}
      </View>
      <LabelledValue icon={MapPin} label={t('summary.place')} value={address || t('summary.pin')} />
      {precision === 'postcode' ? (
        <Banner tone="warning" title={t('approximate.title')} message={t('approximate.message')} />
      ) : null}
      {accessDetails ? (
        <LabelledValue icon={DoorClosed} label={t('summary.access')} value={accessDetails} />
      ) : null}
      {description ? (
        <LabelledValue
          icon={MessageSquareText}
          label={t('summary.description')}
          value={description}
        />
      ) : null}
      {children}
    </Card>
  );
}
