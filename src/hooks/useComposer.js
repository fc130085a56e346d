import { useState } from 'react';
import { getMessageId, getThreadId, MAX_MESSAGE_LENGTH } from '../../functions/domain/messaging/threads';
import { createId } from '../services/device/createId';
import { useOutbox } from '../stores/outbox';
import { useSession } from '../stores/session';
import { usePhotoPicker } from './usePhotoPicker';
import { usePushPermission } from './usePushPermission';
import { useThreadDraft } from './useThreadDraft';

const LENGTH_ERROR = { reason: 'text_too_long', details: { max: MAX_MESSAGE_LENGTH } };

function buildMessage({ gymId, memberId, role }, { recipientName, text, photo }) {
  const senderId = useSession.getState().userId;
  const requestId = createId();
  return {
    id: getMessageId(senderId, requestId),
    threadId: getThreadId({ gymId, memberId }),
    requestId,
    gymId,
    memberId,
    senderId,
    senderRole: role,
    recipientName,
    text: text.trim(),
    photo: photo && { width: photo.width, height: photo.height },
  };
}

/** The text and photo being written in a thread. `sendMessage()` moves them to the outbox. */
export function useComposer(threadKey, { recipientName, suggestedText }) {
  const [text, setText] = useThreadDraft(getThreadId(threadKey), suggestedText);
  const [photo, setPhoto] = useState(null);
  const [storage, setStorage] = useState({ isBusy: false, error: null });
  const picker = usePhotoPicker();
  const { permission, requestPermission } = usePushPermission();
  const textLength = text.trim().length;
  const isTooLong = textLength > MAX_MESSAGE_LENGTH;
  const canSend = (textLength > 0 || photo !== null) && !isTooLong && !storage.isBusy;

  async function choosePhoto(source) {
    const picture = await picker.pickPhoto(source);
    if (picture) setPhoto(picture);
  }

  async function sendMessage() {
    if (!canSend) return;
    const message = buildMessage(threadKey, { recipientName, text, photo });
    setStorage({ isBusy: true, error: null });
    setText('');
    try {
      await useOutbox.getState().outbox.enqueueMessage(message, photo?.imageBase64);
    } catch (error) {
      console.error(error);
      setText(text);
      setStorage({ isBusy: false, error: { reason: 'message_not_stored' } });
      return;
    }
    setPhoto(null);
    picker.reset();
    setStorage({ isBusy: false, error: null });
    // A reply is the first thing worth a notification.
    if (permission === 'undetermined') requestPermission();
  }

  return {
    text,
    textLength,
    setText,
    photo,
    choosePhoto,
    removePhoto: () => setPhoto(null),
    error: isTooLong ? LENGTH_ERROR : (storage.error ?? picker.error),
    canSend,
    sendMessage,
  };
}
