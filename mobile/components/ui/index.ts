export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export { DetailRow } from './DetailRow';
export { Divider } from './Divider';
export { FilterPills } from './FilterPills';
export { Header } from './Header';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconDisc } from './IconDisc';
export { ListRow } from './ListRow';
export { Logo } from './Logo';
export { OfflineStrip } from './OfflineStrip';
export { PhoneColumn } from './PhoneColumn';
export { Pill } from './Pill';
export { RoundAction } from './RoundAction';
export { Screen } from './Screen';
export { SectionLabel } from './SectionLabel';
export { SegmentBar } from './SegmentBar';
export { SegmentedControl } from './SegmentedControl';
export { Spinner } from './Spinner';
export { Row, Stack } from './Stack';
export { StepMarker } from './StepMarker';
export { Text } from './Text';
export { TextLink } from './TextLink';
export { ToastOutlet, ToastProvider, useToast } from './Toast';
export { Touchable } from './Touchable';
export { VirtualList } from './VirtualList';
export { AmountField } from './fields/AmountField';
export { ChoiceGroup } from './fields/ChoiceGroup';
export { CodeField } from './fields/CodeField';
export { DateField } from './fields/DateField';
export { Field } from './fields/Field';
export {
  FormAmountField,
  FormChoiceGroup,
  FormDateField,
  FormDateTimeField,
  FormPhoneField,
  FormTextField,
} from './fields/FormFields';
export { PinPad } from './fields/PinPad';
export { QuantityStepper } from './fields/QuantityStepper';
export { SearchField } from './fields/SearchField';
export { InsideGutter } from './gutter';
export { useLayer } from './layers';
export { EmptyState } from './states/EmptyState';
export { ErrorState } from './states/ErrorState';
export { LoadingState } from './states/LoadingState';
export { QueryState } from './states/QueryState';
