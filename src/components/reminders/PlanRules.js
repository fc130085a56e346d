// One plan's rules in the order in which a member gets them, or the offer of a suggested set.
import { useTranslation } from 'react-i18next';
import { Button, Column, ListRow, Notice, QueryState, RowGroup, SectionHeader, Skeleton } from '..';
import {
  getSignedOffset,
  listSuggestedRules,
  MAX_RULES_PER_PLAN,
} from '../../../functions/domain/reminders/rules';
import { RADII } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useChannels } from '../../hooks/useChannels';
import { useLiveList } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { useReminderText } from '../../hooks/useReminderText';
import { useShowSuccess } from '../../hooks/useShowSuccess';
import { getPlanMemberQuery, getPlanRulesQuery } from '../../services/backend/reminders';
import RuleRow from './RuleRow';

export default function PlanRules({ plan, onEdit }) {
  const { t } = useTranslation();
  const { formatRuleTiming } = useReminderText();
  const [channel = 'email'] = useChannels();
  const showSuccess = useShowSuccess();
  const query = useLiveList(getPlanRulesQuery(plan.gymId, plan.id));
  const createAction = useAction('createReminderRules');
  const today = useToday(useOwnerGym().timeZone);
  const isArchived = plan.status === 'archived';
  const memberQuery = useLiveList(isArchived ? getPlanMemberQuery(plan, today) : null);

  const rules = [...query.data].sort((first, second) => getSignedOffset(first) - getSignedOffset(second));
  // An archived plan, such as an imported one, needs reminders while it has members.
  if (isArchived && rules.length === 0 && memberQuery.data.length === 0) return null;

  const suggestedRules = listSuggestedRules(plan).map(({ templateName, trigger, offsetDays }) => ({
    trigger,
    offsetDays,
    channel,
    template: t(`reminders.ruleTemplates.${templateName}`),
    enabled: true,
  }));

  async function addSuggestedRules() {
    const { ok } = await createAction.run({ gymId: plan.gymId, planId: plan.id, rules: suggestedRules });
    if (ok) showSuccess(t('reminders.rules.suggestedAdded', { planName: plan.name }));
  }

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('reminders.rules.addFor', { planName: plan.name }),
    onPress: () => onEdit({ plan }),
  };

  return (
    <Column>
      <SectionHeader
        title={isArchived ? t('reminders.rules.archivedPlan', { planName: plan.name }) : plan.name}
        action={rules.length < MAX_RULES_PER_PLAN && addAction}
      />
      <QueryState isInline query={query} skeleton={<Skeleton height={72} radius={RADII.lg} />}>
        <RowGroup>
          {rules.map((rule) => (
            <RuleRow key={rule.id} rule={rule} onPress={() => onEdit({ plan, rule })} />
          ))}
        </RowGroup>
      </QueryState>
      {query.status === 'empty' && (
        <RowGroup>
          <ListRow
            title={t('reminders.rules.suggested')}
            hint={suggestedRules.map(formatRuleTiming).join('\n')}
            control={
              <Button
                size="small"
                variant="outlined"
                label={t('reminders.rules.turnOn')}
                accessibilityLabel={t('reminders.rules.turnOnFor', { planName: plan.name })}
                isBusy={createAction.isBusy}
                onPress={addSuggestedRules}
              />
            }
          />
        </RowGroup>
      )}
      <Notice message={createAction.errorMessage} />
    </Column>
  );
}
