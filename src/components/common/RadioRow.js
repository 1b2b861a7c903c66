import { Icon } from './Icon';
import { ListRow } from './ListRow';

export const RadioRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />}
    {...rowProps}
  />
);
