import { Column, Icon, ListRow } from '../../../components/common';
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
        <ListRow
          key={String(index)}
          role="radio"
          aria-checked={index === selectedIndex}
          title={header}
          subtitle={sample}
          trailing={
            <Icon
              name={
                index === selectedIndex ? 'radiobox-marked' : 'radiobox-blank'
              }
            />
          }
          onPress={() => onSelect(index)}
        />
      ))}
    </Column>
  </Sheet>
);
