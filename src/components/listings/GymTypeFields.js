// The gym types as option cards.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OptionCard, Row } from '..';
import { GYM_TYPE_ICONS, GYM_TYPES } from '../../../functions/domain/listings/catalogue';

export default function GymTypeFields({ form: { control } }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'gymType' }).field;

  return (
    <Row role="radiogroup" aria-label={t('listings.sections.gymType')} align="stretch" isWrapping>
      {GYM_TYPES.map((gymType) => (
        <OptionCard
          key={gymType}
          title={t(`listings.gymTypes.${gymType}`)}
          icon={GYM_TYPE_ICONS[gymType]}
          isSelected={gymType === value}
          onPress={() => onChange(gymType)}
          style={styles.option}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, flexBasis: 260 } });
