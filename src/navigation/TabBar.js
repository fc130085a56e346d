// The current role's tabs: a bottom bar on phones, a side rail on wide screens.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Row, Text } from '../components';
import Logo from '../components/Logo';
import { getTabRole, MEMBER_TABS, OWNER_PHONE_TABS, OWNER_RAIL_TABS } from '../constants/tabs';
import { SPACING } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useSession } from '../stores/session';
import TabButton from './TabButton';

function getVisibleTabs(role, isRail) {
  if (role === 'member') return MEMBER_TABS;
  return isRail ? OWNER_RAIL_TABS : OWNER_PHONE_TABS;
}

// Opening a tab of the other role, by the role switch, a link or a notice, changes the role.
function useRoleOfTab(tabName) {
  const storedRole = useSession((state) => state.role);
  const isOwner = useSession((state) => state.profile?.roles.includes('owner'));
  const role = isOwner ? (getTabRole(tabName) ?? storedRole) : 'member';
  useEffect(() => {
    if (role !== storedRole) useSession.getState().setRole(role);
  }, [role, storedRole]);
  return role;
}

export default function TabBar({ state, descriptors, navigation, insets, isRail }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const focusedName = state.routes[state.index].name;
  const role = useRoleOfTab(focusedName);
  const unreadCount = useUnreadCount(role);
  const tabNames = getVisibleTabs(role, isRail);
  const selectedName = tabNames.includes(focusedName) ? focusedName : 'More';

  function openTab(name) {
    const { key, params } = state.routes.find((route) => route.name === name);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  const buttons = tabNames.map((name) => (
    <TabButton
      key={name}
      name={name}
      isRail={isRail}
      isSelected={name === selectedName}
      unreadCount={name === 'Messages' || name === 'Inbox' ? unreadCount : 0}
      onPress={() => openTab(name)}
    />
  ));

  if (!isRail) {
    if (descriptors[state.routes[state.index].key].options.tabBarStyle?.display === 'none') return null;
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {buttons}
      </View>
    );
  }
  return (
    <View
      style={[styles.rail, { paddingTop: insets.top, paddingStart: Math.max(insets.left, insets.right) }]}
    >
      <ScrollView contentContainerStyle={styles.railContent}>
        <Row style={styles.brand}>
          <Logo size={28} />
          <Text variant="title">{t('common.appName')}</Text>
        </Row>
        <View role="tablist" aria-orientation="vertical">
          {buttons}
        </View>
      </ScrollView>
    </View>
  );
}

const createStyles = (palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  rail: { backgroundColor: palette.surface, borderEndWidth: 1, borderEndColor: palette.line },
  railContent: { width: 228, padding: SPACING.gap },
  brand: { padding: SPACING.gap, marginBottom: SPACING.xs },
});
