import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";

import { TextButton, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./layout";
import { Text } from "./Text";
import { radii, spacing, tones, type Tone } from "./tokens";
import { useColors } from "./useColors";

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  actions?: Action[];
  children?: ReactNode;
}

export function Banner({ tone, icon = "alert-circle", title, message, actions, children }: BannerProps): ReactElement {
  const { background, foreground } = tones[tone];
  const isUrgent = tone === "error" || tone === "alert";

  useEffect(() => {
    // `aria-live` has no effect on iOS.
    if (isUrgent && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(title);
  }, [isUrgent, title]);

  return (
    <Row
      role={isUrgent ? "alert" : undefined}
      aria-live="polite"
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Column fill gap="xs">
        <Text variant="title" color={foreground}>
          {title}
        </Text>
        {message !== undefined && <Text color={foreground}>{message}</Text>}
        {children}
        {actions && (
          <Row wrap style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} color={foreground} {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** One low-emphasis line of status, with an optional action. */
export function StatusLine({ icon, text, action }: { icon: IconName; text: string; action?: Action }): ReactElement {
  return (
    <Row gap="sm" style={styles.statusLine}>
      <Icon name={icon} size={16} />
      <Text variant="caption" color="textSecondary" style={styles.statusText}>
        {text}
      </Text>
      {action && (
        <Column style={styles.statusAction}>
          <TextButton variant="captionStrong" {...action} />
        </Column>
      )}
    </Row>
  );
}

export function RetryLine({ text, onRetry }: { text: string; onRetry: () => unknown }): ReactElement {
  return <StatusLine icon="cloud-offline-outline" text={text} action={{ label: "Retry", onPress: onRetry }} />;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.banner },
  actions: { columnGap: spacing.xl, marginBottom: -spacing.sm },
  statusLine: { paddingHorizontal: spacing.xs },
  statusAction: { marginVertical: -6 },
  statusText: { flex: 1 },
});
