/** The part of gifenc, which ships no types, that this project uses. */
declare module 'gifenc' {
  /** `[red, green, blue]` entries. */
  export type Palette = number[][];

  export interface FrameOptions {
    palette?: Palette;
    /** In milliseconds. */
    delay?: number;
    transparent?: boolean;
    transparentIndex?: number;
    dispose?: number;
  }

  export function GIFEncoder(): {
    writeFrame(
      indices: Uint8Array,
      width: number,
      height: number,
      options: FrameOptions,
    ): void;
    finish(): void;
    bytes(): Uint8Array<ArrayBuffer>;
  };
  export function applyPalette(
    rgba: Uint8Array | Uint8ClampedArray,
    palette: Palette,
  ): Uint8Array;
  export function nearestColorIndex(palette: Palette, pixel: number[]): number;
}
