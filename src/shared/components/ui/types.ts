import type {IconName} from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Replaces `label` in a closed `Select` that is too narrow for it. */
  shortLabel?: string;
}

/** What every control that picks one of several options takes. */
export interface ChoiceProps<Value extends string> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}
