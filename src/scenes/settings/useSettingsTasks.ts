export function useSettingsTasks(): void {}
