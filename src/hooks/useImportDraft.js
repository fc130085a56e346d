// The owner's choices about a chosen file, and what follows from them.
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAllPlansQuery } from '../services/backend/books';
import { useServices } from '../services/ServicesContext';
import { groupReviewItems } from '../utils/importReader/groupReviewItems';
import { listPeople } from '../utils/importReader/importRequest';
import { detectLayout, selectSheetIndex } from '../utils/importReader/layout';
import { readRecords } from '../utils/importReader/readRecords';
import { resolveRecords } from '../utils/importReader/resolveRecords';
import { useAsyncResult } from './useAsyncResult';
import { useToday } from './useNow';
import { useOwnerGym } from './useOwnerGym';

function createChoices(sheets, sheetIndex) {
  const layout = detectLayout(sheets[sheetIndex].rows);
  return { sheetIndex, layout, answers: {}, planChoices: {}, defaultEndDate: null, decisions: {} };
}

export function useImportDraft(sheets) {
  const { t, i18n } = useTranslation();
  const { backend } = useServices();
  const { id: gymId, countryCode, currency, timeZone } = useOwnerGym();
  const today = useToday(timeZone);
  const [choices, setChoices] = useState(() => createChoices(sheets, selectSheetIndex(sheets)));
  const [progress, setProgress] = useState(0);
  const { sheetIndex, layout, answers, planChoices, defaultEndDate, decisions } = choices;
  const sheet = sheets[sheetIndex];
  const { language } = i18n;
  const unnamedPlanName = t('imports.unnamedPlan');

  const plans = useAsyncResult(useCallback(() => getAllPlansQuery(gymId).fetch(backend), [backend, gymId]));

  const readFile = useCallback(
    (signal) =>
      readRecords(sheet, layout, {
        countryCode,
        currency,
        language,
        today,
        answers,
        signal,
        onProgress: setProgress,
      }),
    [sheet, layout, countryCode, currency, language, today, answers],
  );
  const reading = useAsyncResult(readFile);

  const resolveFile = useCallback(
    async (signal) => {
      const options = { plans: plans.data, planChoices, defaultEndDate, today, unnamedPlanName, signal };
      return reading.data && plans.data && resolveRecords(reading.data.records, options);
    },
    [reading.data, plans.data, planChoices, defaultEndDate, today, unnamedPlanName],
  );
  const resolution = useAsyncResult(resolveFile);

  const matchFile = useCallback(
    async () =>
      reading.data &&
      backend.callEndpoint('matchImport', { gymId, people: listPeople(reading.data.records) }),
    [backend, gymId, reading.data],
  );
  const matching = useAsyncResult(matchFile);

  const review = useMemo(() => {
    if (!resolution.data || !matching.data) return null;
    const results = { ...reading.data, ...resolution.data, ...matching.data };
    return { ...results, groups: groupReviewItems(results, decisions) };
  }, [reading.data, resolution.data, matching.data, decisions]);

  return {
    ...choices,
    sheets,
    rows: sheet.rows,
    today,
    progress,
    review,
    plans: plans.data,
    failure: [reading, plans, resolution, matching].find(({ error }) => error) ?? null,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    selectSheet: (index) => setChoices(createChoices(sheets, index)),
  };
}
