/** Encodes what a canvas shows. */
export interface FrameEncoder {
  appendFrame(repeatCount: number): Promise<void>;
  finish(): Promise<Blob>;
  cancel(): Promise<void>;
}
