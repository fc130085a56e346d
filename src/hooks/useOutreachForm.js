import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { addDays } from '../../functions/domain/calendar';
import { audienceFormSchema, createOutreachFormSchema } from '../../functions/domain/reminders/formSchemas';
import { AUDIENCE_TYPES } from '../../functions/domain/reminders/outreach';
import { getOutreachPreviewQuery } from '../services/backend/reminders';
import { useFetch } from './useFetch';
import { useIsOnline } from './useIsOnline';
import { useToday } from './useNow';
import { useOwnerGym } from './useOwnerGym';
import { useZodForm } from './useZodForm';

const DEFAULT_AUDIENCE_DAYS = 7;
const DEFAULT_SEND_TIME = '10:00';
const PREVIEW_DEBOUNCE_MS = 300;

/** Returns the server's preview of the audience. `isCurrent` is false while it describes earlier input. */
function useOutreachPreview(gymId, { audience, channel, schedule }) {
  const isOnline = useIsOnline();
  const parsedAudience = audienceFormSchema.safeParse(audience).data;
  const date = schedule.isLater ? schedule.date : null;
  const inputJson = JSON.stringify(
    parsedAudience ? { gymId, audience: parsedAudience, channel, date } : null,
  );
  const [debouncedJson] = useDebounce(inputJson, PREVIEW_DEBOUNCE_MS);
  const input = JSON.parse(debouncedJson);
  const preview = useFetch(input && getOutreachPreviewQuery(input));
  const isCurrent = JSON.stringify(preview.data?.input) === inputJson;
  // Offline, no new counts are coming to replace those of the earlier input.
  return isCurrent || isOnline
    ? { ...preview, isCurrent }
    : { ...preview, isCurrent, data: null, status: 'offline' };
}

/** `initial` may hold an outreach's `audience`, `channel` and `template`. */
export function useOutreachForm(initial) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const today = useToday(gym.timeZone);
  const getSuggestedTemplate = (audienceType) => t(`reminders.outreachTemplates.${audienceType}`);

  const type = AUDIENCE_TYPES.includes(initial.audience.type) ? initial.audience.type : AUDIENCE_TYPES[0];
  const form = useZodForm(createOutreachFormSchema(gym.timeZone), {
    mode: 'onTouched',
    defaultValues: {
      audience: {
        type,
        days: String(initial.audience.days ?? DEFAULT_AUDIENCE_DAYS),
        planId: initial.audience.planId ?? null,
      },
      channel: initial.channel ?? 'email',
      template: initial.template ?? getSuggestedTemplate(type),
      schedule: { isLater: false, date: addDays(today, 1), time: DEFAULT_SEND_TIME },
    },
  });
  const values = useWatch({ control: form.control });
  const preview = useOutreachPreview(gym.id, values);

  /** The suggested text follows the audience until the owner has changed it. */
  function selectAudienceType(nextType) {
    if (values.template === getSuggestedTemplate(values.audience.type))
      form.setValue('template', getSuggestedTemplate(nextType));
    form.setValue('audience.type', nextType);
  }

  const hasOwnText = ![initial.template, getSuggestedTemplate(values.audience.type), ''].includes(
    values.template,
  );
  return { form, values, preview, hasOwnText, selectAudienceType };
}
