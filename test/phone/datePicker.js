// @react-native-community/datetimepicker: an inline view on iOS, dialogs on Android.
export default 'DateTimePicker';

let dialog = null;

export const DateTimePickerAndroid = { open: (props) => void (dialog = props) };

/** Answers Android's open dialog, which sets only its own half of the value. Null cancels it. */
export const answerDialog = (date) => {
  const { mode, value, onValueChange } = dialog;
  dialog = null;
  if (!date) return;
  const [day, time] = mode === 'date' ? [date, value] : [value, date];
  const chosen = new Date(day);
  chosen.setHours(time.getHours(), time.getMinutes(), 0, 0);
  onValueChange({}, chosen);
};

export const isDialogOpen = () => dialog !== null;

export const reset = () => void (dialog = null);
