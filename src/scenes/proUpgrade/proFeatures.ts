import type {IconName} from 'components/Icon';

export const PRO_FEATURES = ['narration', 'shareName', 'darkMode'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export const PRO_FEATURE_ICONS: Record<ProFeature, IconName> = {
  narration: 'microphone-outline',
  shareName: 'account-edit-outline',
  darkMode: 'weather-night',
};
