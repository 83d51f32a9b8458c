import { MAX_MESSAGE_LENGTH } from '@repair/contract/chat';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoAdderStatus } from '@/components/photos/add-photo-buttons';
import { DraftPhotos } from '@/components/photos/photo-picker';
import { usePhotoAdder } from '@/components/photos/use-photo-adder';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { sendDraft } from '@/services/chat';
import { changeChatDraft, useChatDraft } from '@/stores/chat-drafts';

import { composerInput } from './composer-input';

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation(['chat', 'photos']);
  const draft = useChatDraft(threadId);
  const adder = usePhotoAdder({
    count: draft.photos.length,
    onAdd: (photo) => changeChatDraft(threadId, ({ photos }) => ({ photos: [...photos, photo] })),
  });
  const { length } = draft.text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length + draft.photos.length > 0 && !isTooLong;
  const send = () => {
    if (canSend) sendDraft(threadId, draft);
  };

  return (
    <>
      <View className="gap-2 px-2">
        <PhotoAdderStatus adder={adder} />
        <DraftPhotos
          value={draft.photos}
          onChange={(photos) => changeChatDraft(threadId, () => ({ photos }))}
          cellClassName="mb-2 h-24 w-24"
        />
        <FieldError
          message={isTooLong ? t('composer.too_long', { limit: MAX_MESSAGE_LENGTH }) : undefined}
        />
      </View>
      <View className="flex-row items-end">
        <IconButton
          icon={Camera}
          label={t('photos:add.camera')}
          disabled={adder.busy}
          onPress={adder.fromCamera}
        />
        <IconButton
          icon={Images}
          label={t('photos:add.library')}
          disabled={adder.busy}
          onPress={adder.fromLibrary}
        />
        <TextField
          labelHidden
          multiline
          label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft.text}
          onChangeText={(text) => changeChatDraft(threadId, () => ({ text }))}
          className="ml-1 mr-2 flex-1"
          inputClassName="max-h-32 min-h-12 rounded-3xl px-4 py-[11px] web:text-[length:min(1rem,21px)] web:leading-6 web:[field-sizing:content]"
          {...composerInput(send)}
        />
        <IconButton
          variant="solid"
          icon={SendHorizontal}
          label={t('composer.send')}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </>
  );
}
