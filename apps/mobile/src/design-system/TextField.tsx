import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState, type ReactElement, type ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Icon } from "./Icon";
import { Column, Row } from "./layout";
import { IsInSheetContext } from "./Sheet";
import { Text } from "./Text";
import { radii, sizes, spacing, typography } from "./tokens";
import { useColors } from "./useColors";

/** An unframed input in the app's typeface. Inside a sheet it makes the sheet follow the keyboard. */
export function Input({ style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  const InputComponent = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <InputComponent
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, so that pasting never truncates it. */
  characterLimit?: number;
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  characterLimit,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.divider;
  const helperText = errorMessage ?? hint;

  return (
    <Column gap="xs">
      <Text variant="overline" color="textSecondary" style={styles.inset}>
        {label}
      </Text>
      <Row
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: errorMessage ? colors.error : validBorderColor },
        ]}
      >
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {accessory}
      </Row>
      {(helperText !== undefined || characterLimit !== undefined) && (
        <Row gap="md" align="flex-start" justify="space-between" style={styles.inset}>
          <Text
            role={errorMessage ? "alert" : undefined}
            variant="caption"
            color={errorMessage ? "error" : "textSecondary"}
          >
            {helperText}
          </Text>
          {characterLimit !== undefined && <CharacterCounter text={inputProps.value ?? ""} limit={characterLimit} />}
        </Row>
      )}
    </Column>
  );
}

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const { length } = text.trim();
  return (
    <Text
      variant="caption"
      align="right"
      color={length > limit ? "error" : "textSecondary"}
      style={styles.counter}
    >{`${length} / ${limit}`}</Text>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField value={field.value} onChangeText={field.onChange} errorMessage={fieldState.error?.message} {...props} />
  );
}

export function SearchField({ label, ...props }: TextInputProps & { label: string }): ReactElement {
  return (
    <Row style={[styles.search, { backgroundColor: useColors().surfaceVariant }]}>
      <Icon name="search" />
      <Input
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  frame: { borderWidth: 1.5, borderRadius: radii.input },
  inset: { paddingHorizontal: spacing.sm },
  counter: { flexShrink: 0 },
  search: { paddingLeft: spacing.lg, borderRadius: radii.capsule },
});
