// A customer's ended, cancelled and voided memberships, latest first.
import { useTranslation } from 'react-i18next';
import { ListRow, PagedList, Sheet } from '..';
import { useMembershipText } from '../../hooks/useMembershipText';
import MembershipBadge from './MembershipBadge';

export default function PastMembershipsSheet({ query, memberships, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatRange } = useMembershipText();

  function selectMembership(membership) {
    onClose();
    onSelect(membership);
  }

  const renderItem = ({ item }) => (
    <ListRow
      title={item.plan.name}
      isUserText
      hint={formatRange(item)}
      trailing={<MembershipBadge membership={item} />}
      onPress={() => selectMembership(item)}
    />
  );

  return (
    <Sheet title={t('memberships.past')} isScrollable={false} isTall onClose={onClose}>
      <PagedList query={query} data={memberships} renderItem={renderItem} isGrouped />
    </Sheet>
  );
}
