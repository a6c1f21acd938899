export { Banner, RetryLine, StatusLine } from "./Banner";
export { BrandHero } from "./BrandHero";
export { Button, IconButton, TextButton, type Action } from "./Button";
export { Card, CardHeader, Paragraph, SectionLabel } from "./Card";
export { Chip, ChipButton } from "./Chip";
export { ConfirmSheet } from "./ConfirmSheet";
export { EmptyState } from "./EmptyState";
export { fontSources } from "./fonts";
export { Gradient } from "./Gradient";
export { HeroScrollContent } from "./HeroScrollContent";
export { Icon, IconBadge, type IconName } from "./Icon";
export { Column, Divider, Row } from "./layout";
export { CheckMark, ListRow, RadioRow, RowGroup, SwitchRow } from "./ListRow";
export { Figure, Metric, MetricRow } from "./Metric";
export { HasTabBarContext, Screen, ScrollContent, useBottomInset } from "./Screen";
export { SegmentedControl } from "./SegmentedControl";
export { Sheet } from "./Sheet";
export { SheetProvider } from "./SheetProvider";
export { Skeleton, SkeletonCards } from "./Skeleton";
export { copyText, openUrl, playSelectionHaptic, playSuccessHaptic } from "./systemActions";
export { Stepper } from "./Stepper";
export { Text } from "./Text";
export { CharacterCounter, FormField, Input, SearchField, TextField } from "./TextField";
export { showToast, ToastHost } from "./Toast";
export {
  radii,
  shadows,
  sizes,
  spacing,
  temperatureGradients,
  typography,
  type ColorName,
  type GradientName,
} from "./tokens";
export { Touchable } from "./Touchable";
export { ColorsProvider, useColors } from "./useColors";
export { useDisclosure } from "./useDisclosure";
export { useIsCompact } from "./useIsCompact";
export { VirtualList } from "./VirtualList";
