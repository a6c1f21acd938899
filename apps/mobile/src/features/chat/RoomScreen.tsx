import { useState, type ReactElement } from "react";
import { FlatList, ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import {
  Chip,
  Column,
  Divider,
  EmptyState,
  RetryLine,
  Row,
  Skeleton,
  spacing,
  Text,
  useBottomInset,
} from "../../design-system";
import { formatEpochDay, formatWeekdayAndDate, isSameLocalDay } from "../../format/dates";
import { getAirport, getAirportCity } from "../../geo/airports";
import type { RootParams, ScreenProps } from "../../navigation/routeParams";
import { useNow } from "../../time/useNow";
import { Composer } from "./Composer";
import { MessageActionsSheet } from "./MessageActionsSheet";
import { MessageBubble } from "./MessageBubble";
import { useRoom, type RoomMessage, type RoomState } from "./useRoom";

export function RoomTitle({ airport, epochDay }: RootParams["Room"]): ReactElement {
  return (
    <Column style={styles.title}>
      <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {getAirportCity(airport).name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {formatEpochDay(epochDay)} · crew on this layover
      </Text>
    </Column>
  );
}

export function RoomScreen({ route }: ScreenProps<"Room">): ReactElement {
  const { roomId, airport } = route.params;
  const room = useRoom(roomId);
  const paddingBottom = useBottomInset() - spacing.sm;

  return (
    <Column fill style={{ paddingBottom }}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <Divider />
        {room.messages.length > 0 ? (
          <MessageList room={room} timeZone={getAirport(airport).timeZone} />
        ) : (
          <RoomPlaceholder room={room} />
        )}
        <Column gap="sm" style={styles.footer}>
          {room.connectionStatus === "reconnecting" && (
            <Row justify="center" aria-live="polite">
              <Chip tone="warning" icon="cloud-offline" label="Reconnecting" />
            </Row>
          )}
          {room.connectionStatus === "connected" && room.isError && room.messages.length > 0 && (
            <RetryLine text="Some messages may be missing." onRetry={room.refetch} />
          )}
          <Composer
            roomId={roomId}
            cityName={getAirportCity(airport).name}
            canSend={room.connectionStatus === "connected"}
            onSend={room.sendText}
          />
        </Column>
      </KeyboardAvoidingView>
    </Column>
  );
}

function RoomPlaceholder({ room: { isPending, isError, refetch } }: { room: RoomState }): ReactElement {
  return (
    <ScrollView contentContainerStyle={[styles.messages, styles.placeholder]}>
      {isPending && (
        <Skeleton
          label="Loading messages"
          bars={[
            { width: "70%", height: 64 },
            { width: "45%", height: 44 },
            { width: "60%", height: 64 },
          ]}
        />
      )}
      {isError && (
        <EmptyState
          icon="cloud-offline"
          title="Couldn't load messages"
          message="They'll appear once you're connected."
          action={{ label: "Retry", onPress: refetch }}
        />
      )}
      {!isPending && !isError && (
        <EmptyState
          icon="chatbubbles"
          title="Say hello"
          message="Nobody has written here yet. Messages are deleted after 30 days."
        />
      )}
    </ScrollView>
  );
}

function MessageList({ room, timeZone }: { room: RoomState; timeZone: string }): ReactElement {
  const now = useNow();
  const [selectedMessage, setSelectedMessage] = useState<RoomMessage | null>(null);

  function renderMessage({ item: message, index }: { item: RoomMessage; index: number }): ReactElement {
    const olderMessage = room.messages[index + 1];
    const isFirstOfDay = !olderMessage || !isSameLocalDay(olderMessage.createdAt, message.createdAt, timeZone);

    return (
      <Column gap="md">
        {isFirstOfDay && (
          <Text variant="overline" color="textSecondary" align="center">
            {isSameLocalDay(message.createdAt, now, timeZone)
              ? "Today"
              : formatWeekdayAndDate(message.createdAt, timeZone)}
          </Text>
        )}
        <MessageBubble
          message={message}
          timeZone={timeZone}
          onLongPress={() => setSelectedMessage(message)}
          onRetry={room.connectionStatus === "connected" ? () => room.retryMessage(message) : undefined}
        />
      </Column>
    );
  }

  return (
    <>
      <FlatList
        inverted
        data={room.messages}
        renderItem={renderMessage}
        onEndReached={room.loadOlderMessages}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
      />
      {selectedMessage && (
        <MessageActionsSheet
          message={selectedMessage}
          sendReport={(reason) => room.reportMessage(selectedMessage.id, reason)}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexShrink: 1, paddingLeft: spacing.sm },
  messages: { gap: spacing.md, padding: spacing.lg },
  placeholder: { flexGrow: 1, justifyContent: "flex-end" },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
