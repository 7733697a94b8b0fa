export { Badge, PlateBadge } from './badges';
export { Button, CountBubble, IconButton } from './Button';
export { Callout, Card, ListRow, ListHeading, ValueRow } from './Card';
export { Chip, Choices } from './Choices';
export { DateChooser, DayStrip } from './DateChooser';
export { Backdrop, Dialog } from './Dialog';
export { Directed, isolated, useDirection } from './direction';
export {
  ChoiceField,
  CodeField,
  DateField,
  FormError,
  PlaceField,
  SwitchField,
  TextField,
  TimeField,
} from './fields';
export { Icon, type IconName, IconTile } from './Icon';
export { FieldFrame, Input } from './Input';
export { LanguageButton } from './LanguageButton';
export { Column, Divider, Row, Tappable } from './layout';
export { CityMap, type MapContent } from './map/CityMap';
export { MapPage } from './MapPage';
export { ListPage, Page, PageFrame } from './Page';
export { PinPicker } from './place/PinPicker';
export { PlaceChooser } from './place/PlaceChooser';
export { PlaceSearch } from './place/PlaceSearch';
export type { Place } from './place/types';
export { Prompts, ask, showToast } from './prompts';
export { EmptyState, ErrorNote, type Fetched, Loaded, Loading } from './states';
export { StopTimeline, type TimelineStop } from './StopTimeline';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TimeChooser } from './TimeChooser';
export { useDiscardGuard } from './useDiscardGuard';
