import OutreachView from '../../components/reminders/OutreachView';

export default function OutreachScreen({ route }) {
  return <OutreachView outreachId={route.params.outreachId} />;
}
