import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** Inside a phone's bottom sheet, fields need the sheet's own input to stay above the keyboard. */
export const InputContext = createContext<InputComponent>(TextInput);
