export function useMediaCleanup(): void {}
