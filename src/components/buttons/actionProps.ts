import type {IconName} from 'src/components/icons/Icon';

export type ActionProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** For a `label` that is ambiguous without the text around it. */
  accessibilityLabel?: string;
};
