import * as Clipboard from "expo-clipboard";
import * as Haptics from "expo-haptics";
import { Linking } from "react-native";

import { showToast } from "./Toast";

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function copyText(text: string, confirmation: string): void {
  Clipboard.setStringAsync(text).then(
    () => showToast(confirmation),
    () => showToast("Couldn't copy. Try again."),
  );
}

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(`No app on this phone opens ${url}`));
}
