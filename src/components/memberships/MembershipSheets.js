// Shows the sheet that `sheet.name` selects. `sheet` is { name, membership?, planId? }.
import CancelSheet from './CancelSheet';
import ChangePlanSheet from './ChangePlanSheet';
import CorrectDatesSheet from './CorrectDatesSheet';
import FreezeSheet from './FreezeSheet';
import GiftDaysSheet from './GiftDaysSheet';
import MembershipMenuSheet from './MembershipMenuSheet';
import MembershipPaymentsSheet from './MembershipPaymentsSheet';
import PaymentSheet from './PaymentSheet';
import ReinstateSheet from './ReinstateSheet';
import ResumeSheet from './ResumeSheet';
import SaleSheet from './SaleSheet';
import VoidSheet from './VoidSheet';
import WriteOffSheet from './WriteOffSheet';

const SHEETS = {
  cancel: CancelSheet,
  changePlan: ChangePlanSheet,
  correct: CorrectDatesSheet,
  freeze: FreezeSheet,
  gift: GiftDaysSheet,
  menu: MembershipMenuSheet,
  pay: PaymentSheet,
  payments: MembershipPaymentsSheet,
  reinstate: ReinstateSheet,
  resume: ResumeSheet,
  sell: SaleSheet,
  void: VoidSheet,
  writeOff: WriteOffSheet,
};

export default function MembershipSheets({ customer, sheet, onChange }) {
  const { name, membership, planId } = sheet;
  const SelectedSheet = SHEETS[name];

  return (
    <SelectedSheet
      customer={customer}
      membership={membership}
      membershipId={membership?.id}
      planId={planId ?? membership?.planId}
      onAction={(nextName) => onChange({ name: nextName, membership })}
      onChangeAtEnd={(nextPlanId) => onChange({ name: 'sell', planId: nextPlanId })}
      onClose={() => onChange(null)}
    />
  );
}
