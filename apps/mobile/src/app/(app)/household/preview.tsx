import { useTranslation } from 'react-i18next';

import { useResponderPreview } from '@/api/household';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { WebPage } from '@/components/common/web-page';

export default function ResponderPreviewScreen() {
  const { t } = useTranslation('household');
  const title = t('preview.title');
  return (
    <Screen title={title} subtitle={t('preview.hint')} backTo="/household" scroll={false}>
      <QueryView query={useResponderPreview()}>
        {(page) => <WebPage title={title} source={page} />}
      </QueryView>
    </Screen>
  );
}
