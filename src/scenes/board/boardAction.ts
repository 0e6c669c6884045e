import type {IconName} from 'components/Icon';

/** A button of the play menu or of a rail. */
export interface BoardAction {
  icon: IconName;
  label: string;
  /** Shown in the play menu. */
  description?: string;
  /** Shown in a rail; absent for a button that is not a toggle. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}
