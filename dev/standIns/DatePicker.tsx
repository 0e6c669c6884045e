export function DatePicker(): null {
  return null;
}
