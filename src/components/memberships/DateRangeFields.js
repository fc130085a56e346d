// The `startDate` and `endDate` fields of a form, side by side where they fit.
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField, FormField, Row } from '..';

export default function DateRangeFields({ control, startLabel, endLabel, startProps }) {
  const startDate = useWatch({ control, name: 'startDate' });
  const fieldProps = { control, as: DateField, style: styles.field };

  return (
    <Row gap="gap" align="flex-start" isWrapping>
      <FormField {...fieldProps} name="startDate" label={startLabel} {...startProps} />
      <FormField {...fieldProps} name="endDate" label={endLabel} minDate={startDate} />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 168 } });
