import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Icon, radii, Row, sizes, spacing, Text, TextButton, Touchable, useColors } from "../../design-system";
import { joinParts } from "../../format/text";
import { useFormatter } from "../profile/profileStore";
import type { RoomMessage } from "./useRoom";

interface MessageBubbleProps {
  message: RoomMessage;
  timeZone: string;
  onLongPress: () => void;
  /** Absent while the room is not connected. */
  onRetry?: () => void;
}

export function MessageBubble({
  message: { crewId, text, createdAt, isOwn, delivery },
  timeZone,
  onLongPress,
  onRetry,
}: MessageBubbleProps): ReactElement {
  const colors = useColors();
  const { formatTime } = useFormatter();
  const sideStyle = isOwn
    ? { backgroundColor: colors.primary, borderColor: colors.primary, borderBottomRightRadius: radii.small }
    : { backgroundColor: colors.surface, borderColor: colors.divider, borderBottomLeftRadius: radii.small };

  return (
    <Column gap="xs" align={isOwn ? "flex-end" : "flex-start"}>
      <Text variant="caption" color="textSecondary" style={styles.byline}>
        {joinParts(isOwn ? "You" : crewId, delivery === "sending" ? "Sending…" : formatTime(createdAt, timeZone))}
      </Text>
      <Touchable
        onLongPress={onLongPress}
        accessibilityActions={[{ name: "longpress", label: "Message options" }]}
        onAccessibilityAction={onLongPress}
        style={[styles.bubble, sideStyle]}
      >
        <Text color={isOwn ? "onPrimary" : "text"}>{text}</Text>
      </Touchable>
      {delivery === "failed" && (
        <Row gap="xs" aria-live="polite">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="captionStrong" color="error">
            Not sent
          </Text>
          {onRetry && <TextButton label="Retry" variant="captionStrong" onPress={onRetry} />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  byline: { paddingHorizontal: spacing.sm },
  bubble: {
    maxWidth: "82%",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.banner,
  },
});
