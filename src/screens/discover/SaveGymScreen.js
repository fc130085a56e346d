// Where a guest's tap on a heart leads. The navigator asks for sign-in first; this then saves and returns.
import { useEffect, useEffectEvent } from 'react';
import { idSchema } from '../../../functions/domain/schemas';
import { useSavedGyms } from '../../hooks/useSavedGyms';

export default function SaveGymScreen({ navigation, route }) {
  const { gymId } = route.params;
  const { setSaved } = useSavedGyms();

  const saveAndReturn = useEffectEvent(() => {
    if (idSchema.safeParse(gymId).success) setSaved(gymId, true);
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('GymDetail', { gymId });
  });
  useEffect(() => saveAndReturn(), []);

  return null;
}
