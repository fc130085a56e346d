// The layout of a customer's record: one scrolling column, or two where the pane is wide enough.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column, IconButton, Row, Screen } from '..';
import { SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useValueHeldBehindOverlay } from '../../stores/overlays';
import VisitCalendar from '../desk/VisitCalendar';
import CustomerMemberships from '../memberships/CustomerMemberships';
import MembershipSheets from '../memberships/MembershipSheets';
import CustomerHeading from './CustomerHeading';
import CustomerRecordMenu from './CustomerRecordMenu';
import CustomerSections from './CustomerSections';
import CustomerStats from './CustomerStats';
import EditCustomerSheet from './EditCustomerSheet';
import NoteSheet from './NoteSheet';

const TWO_COLUMN_WIDTH = 660;

/** `onReplace(keptId)` follows a merge into another record, and `onLeave()` an erasure. */
export default function CustomerRecord({ customer, isEmbedded, onReplace, onLeave }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [fitsTwoColumns, setFitsTwoColumns] = useState(isWide);
  const hasTwoColumns = useValueHeldBehindOverlay(fitsTwoColumns);
  const [isEditing, setIsEditing] = useState(false);
  const [membershipSheet, setMembershipSheet] = useState(null);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const startEditing = () => setIsEditing(true);
  const startNote = () => setIsAddingNote(true);

  function handleLayout(event) {
    const { width } = event.nativeEvent.layout;
    // A screen that another one covers reports a width of 0.
    if (width > 0) setFitsTwoColumns(width >= TWO_COLUMN_WIDTH);
  }

  const actions = (
    <>
      <IconButton icon="create-outline" label={t('customers.form.editTitle')} onPress={startEditing} />
      <CustomerRecordMenu customer={customer} onMerged={onReplace} onErased={onLeave} />
    </>
  );
  const heading = <CustomerHeading customer={customer} actions={isEmbedded && actions} />;
  const summary = (
    <>
      <CustomerMemberships customer={customer} onOpenSheet={setMembershipSheet} />
      <CustomerStats customer={customer} />
    </>
  );

  return (
    <Screen isScrollable={false} width="wide" header={isEmbedded ? null : undefined} actions={actions}>
      <View onLayout={handleLayout} style={[styles.fill, isEmbedded && styles.embedded]}>
        {hasTwoColumns ? (
          <>
            <View style={styles.heading}>{heading}</View>
            <Row gap={0} align="stretch" isFlexible>
              <ScrollView keyboardShouldPersistTaps="handled" style={styles.fill}>
                <Column style={styles.summary}>
                  {summary}
                  <VisitCalendar customer={customer} />
                </Column>
              </ScrollView>
              <View style={styles.fill}>
                <CustomerSections
                  customer={customer}
                  sections={['history', 'details']}
                  onEdit={startEditing}
                  onAddNote={startNote}
                />
              </View>
            </Row>
          </>
        ) : (
          <CustomerSections
            customer={customer}
            sections={['history', 'visits', 'details']}
            onEdit={startEditing}
            onAddNote={startNote}
          >
            {heading}
            {summary}
          </CustomerSections>
        )}
      </View>
      {membershipSheet && (
        <MembershipSheets customer={customer} sheet={membershipSheet} onChange={setMembershipSheet} />
      )}
      {isAddingNote && <NoteSheet customer={customer} onClose={() => setIsAddingNote(false)} />}
      {isEditing && <EditCustomerSheet customer={customer} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  embedded: { paddingTop: SPACING.md },
  heading: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  summary: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg, paddingStart: SPACING.md },
});
