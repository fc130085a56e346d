// Adds and removes tags on one or several `customers`. Tags that are not touched stay as they are.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, IconButton, Sheet, showToast, SubmitButton, TextField } from '..';
import {
  changeTags,
  findTag,
  MAX_TAG_LENGTH,
  TAG_SEPARATOR,
  tagSchema,
} from '../../../functions/domain/customers/tags';
import { useAction } from '../../hooks/useAction';
import { useFetch } from '../../hooks/useFetch';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getTagCountsQuery } from '../../services/backend/customers';

export default function TagSheet({ customers, onSaved, onClose }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const action = useAction('tagCustomers');
  const tagCounts = useFetch(getTagCountsQuery(gym.id));
  const [tagText, setTagText] = useState('');
  // Maps each touched tag to whether everyone should have it.
  const [choices, setChoices] = useState(new Map());

  const gymTags = (tagCounts.data ?? []).map(({ tag }) => tag);
  const tags = changeTags(gymTags, {
    addedTags: [...customers.flatMap((customer) => customer.tags), ...choices.keys()],
  });

  function getChoicesWithTags(texts) {
    const typedTags = texts.map((text) => tagSchema.safeParse(text).data).filter(Boolean);
    return new Map([...choices, ...typedTags.map((tag) => [findTag(tags, tag) ?? tag, true])]);
  }

  function addTypedTag() {
    setChoices(getChoicesWithTags([tagText]));
    setTagText('');
  }

  // A separator, such as a comma, completes the tag before it.
  function changeTagText(text) {
    const parts = text.split(TAG_SEPARATOR);
    setChoices(getChoicesWithTags(parts.slice(0, -1)));
    setTagText(parts.at(-1).trimStart());
  }

  async function saveTags() {
    const finalChoices = getChoicesWithTags([tagText]);
    const touchedTags = [...finalChoices.keys()];
    const { ok } = await action.run({
      gymId: gym.id,
      customerIds: customers.map(({ id }) => id),
      addedTags: touchedTags.filter((tag) => finalChoices.get(tag)),
      removedTags: touchedTags.filter((tag) => !finalChoices.get(tag)),
    });
    if (!ok) return;
    showToast(t('customers.tags.saved'));
    onClose();
    onSaved?.();
  }

  function renderChip(tag) {
    const taggedCount = customers.filter((customer) => findTag(customer.tags, tag)).length;
    const isSelected = choices.get(tag) ?? taggedCount === customers.length;
    const isPartial = !choices.has(tag) && !isSelected && taggedCount > 0;
    return (
      <Chip
        key={tag}
        label={
          isPartial ? t('customers.tags.partial', { tag, number: taggedCount, total: customers.length }) : tag
        }
        icon={isSelected ? 'checkmark' : 'add'}
        isSelected={isSelected}
        onPress={() => setChoices(new Map(choices).set(tag, !isSelected))}
      />
    );
  }

  return (
    <Sheet
      title={t('customers.tags.title')}
      subtitle={
        customers.length === 1
          ? customers[0].name
          : t('customers.tags.customerCount', { count: customers.length })
      }
      isDirty={choices.size > 0 || tagText !== ''}
      onClose={onClose}
      footer={<SubmitButton action={action} label={t('common.save')} onPress={saveTags} />}
    >
      {tags.length > 0 && <ChipRow isWrapping>{tags.map(renderChip)}</ChipRow>}
      <TextField
        label={t('customers.tags.new')}
        placeholder={t('customers.tags.example')}
        value={tagText}
        onChange={changeTagText}
        maxLength={MAX_TAG_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={addTypedTag}
        suffix={
          tagText.trim() ? (
            <IconButton
              variant="plain"
              icon="add-circle"
              tone="accent"
              label={t('common.add')}
              onPress={addTypedTag}
            />
          ) : null
        }
      />
    </Sheet>
  );
}
