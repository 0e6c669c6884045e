import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticKind, Haptics} from '../Haptics';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  drop: HapticFeedbackTypes.impactMedium,
  snap: HapticFeedbackTypes.impactLight,
  select: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const haptics: Haptics = {
  trigger: kind => trigger(FEEDBACK_TYPES[kind]),
};
