declare module 'gifenc' {
  interface FrameOptions {
    palette: readonly (readonly number[])[];
    /** In milliseconds. */
    delay: number;
  }

  export function GIFEncoder(): {
    writeFrame(pixels: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytes(): Uint8Array;
  };
}
