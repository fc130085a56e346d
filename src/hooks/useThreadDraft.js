import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useRef, useState } from 'react';
import { getAccountStorageKey } from '../services/device/accountStorage';
import { useSession } from '../stores/session';

/** Returns `[text, setText]` for a thread's draft, which survives a restart and wins over `suggestedText`. */
export function useThreadDraft(threadId, suggestedText) {
  const storageKey = useSession(({ userId }) => getAccountStorageKey(userId, `draft.${threadId}`));
  const [text, setText] = useState(suggestedText);
  const isEditedRef = useRef(false);

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then((storedText) => {
      if (storedText && !isEditedRef.current) setText(storedText);
    }, console.error);
  }, [storageKey]);

  function saveText(newText) {
    isEditedRef.current = true;
    setText(newText);
    const write = newText ? AsyncStorage.setItem(storageKey, newText) : AsyncStorage.removeItem(storageKey);
    write.catch(console.error);
  }

  return [text, saveText];
}
