import { TextInput } from "react-native";

const STYLE_SHEET = `
  /* A native header insets its buttons. */
  [aria-label="Back"] { margin-left: 16px; }
  /* Fields draw their own focus border. */
  input:focus, textarea:focus { outline: none; }
  /* A native multiline input grows with its text. */
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
`;

/** Adds the native behavior that react-native-web lacks. */
export function fillBrowserGaps(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  document.head.append(Object.assign(document.createElement("style"), { textContent: STYLE_SHEET }));
}
