import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';
import { convertError } from '../services/backend/convertError';
import { compressPicture, pickPictures } from '../services/device/pictures';

/**
 * `pickPhoto('library' | 'camera')` resolves to one compressed `{ uri, imageBase64, width, height }`, or to
 * null if the user cancels or `errorMessage` is set.
 */
export function usePhotoPicker({ maxEdge } = {}) {
  const { t } = useTranslation();
  const [state, setState] = useState({ isBusy: false, error: null });
  const reset = () => setState({ isBusy: false, error: null });

  async function pickPhoto(source = 'library') {
    setState({ isBusy: true, error: null });
    try {
      const [asset] = await pickPictures(source);
      const picture = asset ? await compressPicture(asset, maxEdge) : null;
      reset();
      return picture;
    } catch (failure) {
      setState({ isBusy: false, error: convertError(failure) });
      return null;
    }
  }

  return { ...state, errorMessage: translateError(t, state.error), pickPhoto, reset };
}
