import { useStore } from "jotai";
import { useState, type ReactNode, type Ref } from "react";
import {
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { Announcement } from "@/components/ui/announcement";
import { HStack, VStack } from "@/components/ui/layout";
import { forgetTap } from "@/components/ui/tap-shield";
import { Text } from "@/components/ui/text";
import { themed, usePalette } from "@/components/ui/theme";
import { RADIUS, SIZE, SPACE, TYPE } from "@/components/ui/tokens";

type FieldProps = Pick<ViewProps, "style" | "children"> & {
  label?: string;
  error?: string;
};

/** A part of a form: a label above, and any error below. */
export function Field({
  label,
  error,
  style,
  children,
}: FieldProps): ReactNode {
  return (
    <VStack style={[useFieldStyles().field, style]}>
      {label && (
        <Text type="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Announcement role="alert" type="caption" tone="danger">
          {error}
        </Announcement>
      )}
    </VStack>
  );
}

/** What ties a text input to the box around it, whose border shows the focus and any error. */
export function useInputBox(
  label: string,
  error: string | undefined,
): {
  boxStyle: StyleProp<ViewStyle>;
  inputProps: TextInputProps & { "aria-invalid": boolean };
} {
  const styles = useFieldStyles();
  const { muted, accent } = usePalette();
  const store = useStore();
  const [focused, setFocused] = useState(false);
  const invalid = error !== undefined;

  return {
    boxStyle: [
      styles.box,
      focused && styles.focused,
      invalid && styles.invalid,
    ],
    inputProps: {
      "aria-label": label,
      "aria-invalid": invalid,
      autoComplete: "off",
      placeholderTextColor: muted,
      cursorColor: accent,
      onChange: () => forgetTap(store),
      onFocus: () => setFocused(true),
      onBlur: () => setFocused(false),
    },
  };
}

export type InputProps = TextInputProps & {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
};

/** The box alone. Its label is for screen readers. */
export function Input({
  label,
  error,
  before,
  after,
  style,
  ...props
}: InputProps): ReactNode {
  const styles = useFieldStyles();
  const { boxStyle, inputProps } = useInputBox(label, error);

  return (
    <HStack style={boxStyle}>
      {before}
      <TextInput
        {...props}
        {...inputProps}
        style={[
          styles.text,
          styles.input,
          props.multiline && styles.multiline,
          style,
        ]}
      />
      {after}
    </HStack>
  );
}

export function TextField(props: InputProps): ReactNode {
  return (
    <Field label={props.label} error={props.error}>
      <Input {...props} />
    </Field>
  );
}

/** Props that make Enter move on to another field, with the keyboard staying up. */
export function enterMovesOn(onSubmitEditing: () => void): TextInputProps {
  return { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing };
}

export const useFieldStyles = themed(({ field, text, accent, danger }) => ({
  field: { rowGap: 6 },
  box: {
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: SIZE.border,
    borderColor: field,
    backgroundColor: field,
  },
  focused: { borderColor: accent },
  invalid: { borderColor: danger },
  // The box's border shows the focus, in place of the browser's outline.
  text: {
    color: text,
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  input: {
    ...TYPE.body,
    flex: 1,
    alignSelf: "stretch",
    paddingVertical: SPACE.md,
  },
  multiline: { minHeight: SIZE.field * 1.5, textAlignVertical: "top" },
}));
