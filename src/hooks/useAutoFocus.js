import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

// Android shows no keyboard for an input that is focused before its modal's window is.
const ANDROID_FOCUS_DELAY_MS = 250;

/** Returns the `ref` and `autoFocus` props of a TextInput, and forwards the input to `ref`. */
export function useAutoFocus(ref, autoFocus) {
  const inputRef = useRef(null);
  const isDelayed = autoFocus && Platform.OS === 'android';
  useImperativeHandle(ref, () => inputRef.current);

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayed]);

  return { ref: inputRef, autoFocus: autoFocus && !isDelayed };
}
