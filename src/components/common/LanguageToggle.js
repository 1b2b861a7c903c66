import { useDispatch, useSelector } from 'react-redux';
import { selectLocale, setLocale } from '../../features/session/sessionSlice';
import { SegmentedControl } from './SegmentedControl';

// Each language is named in its own script, whatever the current locale.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ta', label: 'தமிழ்' },
];

export const LanguageToggle = () => {
  const dispatch = useDispatch();
  const locale = useSelector(selectLocale);
  return (
    <SegmentedControl
      options={LANGUAGE_OPTIONS}
      value={locale}
      onChange={value => dispatch(setLocale(value))}
    />
  );
};
