import {spawnSync} from 'node:child_process';
import {compileCpp, SANITIZER_FLAGS} from './support/compileCpp';

test.each([
  'matches BT.709 limited range',
  'averages chroma over each block',
  'honours row and pixel strides',
  'rejects odd sizes and short buffers',
])('convertRgbaToYuv420 %s', caseName => {
  const binaryPath = compileCpp(
    'test/native/cpp/yuvConversionTest.cpp',
    SANITIZER_FLAGS,
  );
  const {status, stderr} = spawnSync(binaryPath, [caseName], {
    encoding: 'utf8',
  });
  expect({status, stderr}).toEqual({status: 0, stderr: ''});
});
