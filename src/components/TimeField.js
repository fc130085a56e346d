// A time of day as 'HH:mm'.
import DateTimeField from './DateTimeField';

export default function TimeField(props) {
  return <DateTimeField mode="time" {...props} />;
}
