import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Chip, ListRow } from "../../design-system";
import { formatEpochDay } from "../../format/dates";
import type { Room } from "./rooms";

export function RoomRow({ room, title }: { room: Room; title: string }): ReactElement {
  const navigation = useNavigation();
  const { id, airport, epochDay, isCurrent } = room;

  return (
    <ListRow
      icon="chatbubbles"
      title={title}
      subtitle={formatEpochDay(epochDay)}
      accessory={isCurrent ? <Chip tone="success" label="Here now" /> : undefined}
      onPress={() => navigation.navigate("Room", { roomId: id, airport, epochDay })}
    />
  );
}
