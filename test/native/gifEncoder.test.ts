import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, rmSync, statSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {SANITIZER_FLAGS} from './support/compileCpp';
import {encodeGif, type GifRequest, type RgbaFrame} from './support/encodeGif';

const directory = mkdtempSync(path.join(tmpdir(), 'chalkpoint-gif-'));
const outputPath = path.join(directory, 'play.gif');

afterEach(() => rmSync(outputPath, {force: true}));
afterAll(() => rmSync(directory, {recursive: true}));

function createPalette(colorCount: number): string[] {
  return Array.from({length: colorCount}, (_, index) => {
    const bytes = Buffer.of(index, 255 - index, (index * 7) % 256);
    return `#${bytes.toString('hex')}`;
  });
}

function createFrame(colors: string[], repeatCount = 1): RgbaFrame {
  const hex = colors.map(color => `${color.slice(1)}ff`).join('');
  return {rgba: Buffer.from(hex, 'hex'), repeatCount};
}

function createNoiseFrame(pixelCount: number, palette: string[], seed: number) {
  const pixel = fc.noBias(fc.constantFrom(...palette));
  return createFrame(fc.sample(pixel, {numRuns: pixelCount, seed}));
}

function encode(overrides: Partial<GifRequest>) {
  return encodeGif(
    {
      outputPath,
      widthPx: 2,
      heightPx: 1,
      framesPerSecond: 25,
      palette: ['#000000', '#ffffff'],
      frames: [createFrame(['#000000', '#ffffff'])],
      ...overrides,
    },
    SANITIZER_FLAGS,
  );
}

function decodePixels(): Buffer {
  const flags = '-fps_mode passthrough -f rawvideo -pix_fmt rgba -';
  return execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', outputPath, ...flags.split(' ')],
    {maxBuffer: Infinity},
  );
}

function expectDecodedFrames(frames: RgbaFrame[]) {
  const expected = Buffer.concat(frames.map(({rgba}) => Buffer.from(rgba)));
  expect(decodePixels().toString('hex')).toBe(expected.toString('hex'));
}

function readDelaysCentiseconds(): number[] {
  const flags = '-v error -show_entries packet=duration -of csv=p=0';
  const output = execFileSync('ffprobe', [...flags.split(' '), outputPath]);
  return output.toString().trim().split('\n').map(Number);
}

describe('decoded by ffmpeg', () => {
  test('any sequence of partial changes is pixel-exact', async () => {
    const [widthPx, heightPx] = [9, 7];
    const change = fc.tuple(fc.nat(widthPx * heightPx - 1), fc.nat());
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(1, 3, 4, 15, 16, 255),
        fc.array(fc.array(change, {maxLength: 60, size: 'max'}), {
          minLength: 30,
          maxLength: 60,
        }),
        async (colorCount, changesPerFrame) => {
          const palette = createPalette(colorCount);
          const colors = Array<string>(widthPx * heightPx).fill(palette[0]);
          const frames = changesPerFrame.map(changes => {
            for (const [pixelIndex, colorIndex] of changes) {
              colors[pixelIndex] = palette[colorIndex % colorCount];
            }
            return createFrame(colors);
          });
          await encode({widthPx, heightPx, palette, frames});
          expectDecodedFrames(frames);
        },
      ),
      {numRuns: 12},
    );
  });

  test.each([3, 255])(
    'noise in %i colours that overflows the LZW dictionary is pixel-exact',
    async colorCount => {
      const palette = createPalette(colorCount);
      const frames = [1, 2].map(seed => createNoiseFrame(40000, palette, seed));
      await encode({widthPx: 200, heightPx: 200, palette, frames});
      expectDecodedFrames(frames);
    },
  );

  test('a colour outside the palette takes the nearest entry', async () => {
    await encode({
      widthPx: 3,
      palette: ['#ffffff', '#28599b', '#101010'],
      frames: [createFrame(['#000000', '#2a5a90', '#e0e0e0'])],
    });
    expectDecodedFrames([createFrame(['#101010', '#28599b', '#ffffff'])]);
  });

  test('a repeated frame is one image with the whole delay', async () => {
    const frames = [38, 1, 20].map(repeatCount =>
      createFrame(['#000000', '#ffffff'], repeatCount),
    );
    await encode({frames});
    expect(readDelaysCentiseconds()).toEqual([152, 4, 80]);
  });

  test('delays do not drift when the interval is not a whole centisecond', async () => {
    const frames = Array<RgbaFrame>(90).fill(
      createFrame(['#000000', '#ffffff']),
    );
    await encode({framesPerSecond: 30, frames});
    const delays = readDelaysCentiseconds();
    expect(delays.reduce((sum, delay) => sum + delay)).toBe(300);
  });
});

describe('cost', () => {
  const size = {widthPx: 100, heightPx: 100};
  const palette = createPalette(255);
  const noise = createNoiseFrame(10000, palette, 1);

  test('two distant changed pixels cost a small part of a full frame', async () => {
    await encode({...size, palette, frames: [noise]});
    const oneFrameBytes = statSync(outputPath).size;
    const rgba = Buffer.from(noise.rgba).fill(0, 0, 3).fill(0, 39996, 39999);
    await encode({...size, palette, frames: [noise, {rgba, repeatCount: 1}]});
    expect(statSync(outputPath).size).toBeLessThan(oneFrameBytes * 1.03);
  });

  test('memory does not grow with the frame count', async () => {
    const otherNoise = createNoiseFrame(10000, palette, 2);
    const frames = Array.from({length: 50}, () => [noise, otherNoise]).flat();
    const short = await encode({...size, palette, frames: [noise]});
    const long = await encode({...size, palette, frames});
    expect(long.allocatedBytes).toBe(short.allocatedBytes);
  });

  // Only Linux has a device that reports a full disk.
  const testOnLinux = process.platform === 'linux' ? test : test.skip;
  testOnLinux.each([
    ['while appending', {...size, palette, frames: [noise]}],
    ['while finishing', {}],
  ])('a full disk %s is reported and leaves no file', async (_, request) => {
    symlinkSync('/dev/full', outputPath);
    await expect(encode(request)).rejects.toThrow('No space left on device');
    expect(existsSync(outputPath)).toBe(false);
  });
});

test.each<[string, Partial<GifRequest>]>([
  ['palette must have 1 to 255 colours; got 0', {palette: []}],
  ['1 to 255 colours; got 256', {palette: createPalette(256)}],
  ['widthPx must be 1 to 4096; got 0', {widthPx: 0}],
  ['framesPerSecond must be 1 to 50; got 60', {framesPerSecond: 60}],
  ['byteCount must be 8; got 4', {frames: [createFrame(['#000000'])]}],
  ['repeatCount must be 1', {frames: [createFrame(['#000000', '#000000'], 0)]}],
  ['needs at least one frame', {frames: []}],
])('invalid input fails with "%s" and leaves no file', async (text, input) => {
  await expect(encode(input)).rejects.toThrow(text);
  expect(existsSync(outputPath)).toBe(false);
});
