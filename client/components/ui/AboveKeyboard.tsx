import { KeyboardAvoidingView, type ViewProps } from "react-native";

/** Android draws edge to edge, so it needs the keyboard's padding just as iOS does. */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
