import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column } from "./layout";
import { CRESCENT_PATH } from "./shapes";
import { Text } from "./Text";
import { spacing } from "./tokens";
import { useColors } from "./useColors";

function Illustration({ icon }: { icon: IconName }): ReactElement {
  const colors = useColors();
  return (
    <Column aria-hidden align="center" justify="center" style={styles.illustration}>
      <Svg viewBox="0 0 200 128" style={StyleSheet.absoluteFill}>
        <Path
          d="M6 108 C 30 30, 100 -4, 156 22"
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
        <Circle cx={100} cy={64} r={48} fill={colors.primaryContainer} />
        <Path d={CRESCENT_PATH} transform="translate(160 14) scale(0.3)" fill={colors.sun} />
        <Circle cx={24} cy={28} r={2.5} fill={colors.sun} />
        <Circle cx={176} cy={88} r={2.5} fill={colors.primary} opacity={0.5} />
        <Path d="M28 112 h40 M132 112 h44 M52 121 h96" stroke={colors.divider} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <Icon name={icon} size={44} color="onPrimaryContainer" />
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  /** Secondary actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  illustration: { width: 200, height: 128, marginBottom: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.md },
});
