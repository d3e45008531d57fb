import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { TextBoxProps } from '../../ui/forms/text-box';
import { TEXT_STYLES } from '../../ui/theme';

export function getNumberFieldProps(
  type: IndicatorType,
): Pick<TextBoxProps, 'keyboardType' | 'style'> {
  const { fontSize, fontWeight } = TEXT_STYLES.heading;

  return {
    keyboardType: type === 'bloodPressure' || type === 'steps' ? 'number-pad' : 'decimal-pad',
    style: { fontSize, fontWeight },
  };
}
