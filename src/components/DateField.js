// A calendar date as 'YYYY-MM-DD', optionally between `minDate` and `maxDate`.
import DateTimeField from './DateTimeField';

export default function DateField(props) {
  return <DateTimeField mode="date" {...props} />;
}
