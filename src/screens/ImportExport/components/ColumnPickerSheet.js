import { Column, RadioRow } from '../../../components/common';
import { Sheet } from '../../../components/modals/Sheet';

/** options is a list of { index, header, sample }. */
export const ColumnPickerSheet = ({
  options,
  selectedIndex,
  onSelect,
  ...sheetProps
}) => (
  <Sheet {...sheetProps}>
    <Column role="radiogroup">
      {options.map(({ index, header, sample }) => (
        <RadioRow
          key={String(index)}
          isChecked={index === selectedIndex}
          title={header}
          subtitle={sample}
          onPress={() => onSelect(index)}
        />
      ))}
    </Column>
  </Sheet>
);
