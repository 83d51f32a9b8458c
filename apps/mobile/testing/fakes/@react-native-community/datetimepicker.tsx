import { View } from 'react-native';

import { resettable } from '../../resettable';

/** The date that the user picks in Android's dialog, or null to dismiss it. */
export const fakeDatePicker = resettable(() => ({ choice: null }));

export const DateTimePickerAndroid = {
  open({ onChange, onValueChange }) {
    const { choice } = fakeDatePicker;
    onChange?.({ type: choice ? 'set' : 'dismissed' }, choice ?? undefined);
    if (choice) onValueChange?.({}, choice);
  },
};

export default function DateTimePicker(props) {
  return <View testID="date-picker" {...props} />;
}
