export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  /** A calendar day or an instant, by mode. Null for none; empty while it is half typed. */
  value: string | null;
  onChange(value: string | null): void;
}
