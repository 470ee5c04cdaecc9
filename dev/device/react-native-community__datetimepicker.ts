import { View } from 'react-native';

interface Dialog {
  mode: 'date' | 'time';
  value: Date;
  onValueChange: (event: unknown, at: Date) => void;
}

/** Android's dialogs that wait for an answer, oldest first. */
export const fakePickerDialogs: Dialog[] = [];

export const DateTimePickerAndroid = { open: (dialog: Dialog): void => void fakePickerDialogs.push(dialog) };

/** The picker that iOS draws in place: a plain view that keeps its props. */
export default View;
