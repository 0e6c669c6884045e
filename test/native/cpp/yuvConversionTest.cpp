// Usage: yuvConversionTest CASE_NAME. A failed assertion or a sanitizer aborts the process.

#include <cassert>
#include <cmath>
#include <functional>
#include <map>
#include <stdexcept>
#include <string>
#include <vector>

#include "YuvConversion.h"

namespace {

using Bytes = std::vector<uint8_t>;
using chalkpoint::convertRgbaToYuv420;
using chalkpoint::YuvPlane;

YuvPlane getPlane(Bytes& bytes, int rowStride, int pixelStride = 1, size_t offset = 0) {
  return {bytes.data() + offset, bytes.size() - offset, rowStride, pixelStride};
}

Bytes joinPixels(const std::vector<Bytes>& colors) {
  Bytes rgba;
  for (const Bytes& color : colors) {
    rgba.insert(rgba.end(), {color[0], color[1], color[2], 255});
  }
  return rgba;
}

/** Returns the Y of the first pixel, then U and V. */
Bytes convertBlock(const std::vector<Bytes>& colors) {
  const Bytes rgba = joinPixels(colors);
  Bytes y(4), u(1), v(1);
  convertRgbaToYuv420(
      rgba.data(), rgba.size(), 2, 2, getPlane(y, 2), getPlane(u, 1), getPlane(v, 1));
  return {y[0], u[0], v[0]};
}

bool isRejected(int widthPx, size_t rgbaByteCount, size_t yByteCount) {
  Bytes rgba(rgbaByteCount), y(yByteCount), u(1), v(1);
  try {
    convertRgbaToYuv420(
        rgba.data(), rgba.size(), widthPx, 2, getPlane(y, widthPx), getPlane(u, 1), getPlane(v, 1));
  } catch (const std::invalid_argument&) {
    return true;
  }
  return false;
}

void testMatchesBt709() {
  for (int index = 0; index < 16 * 16 * 16; index++) {
    const auto getChannel = [&](int shift) {
      return static_cast<uint8_t>((index >> shift & 15) * 17);
    };
    const Bytes color{getChannel(8), getChannel(4), getChannel(0)};
    const Bytes yuv = convertBlock({color, color, color, color});
    const double luma = 0.2126 * color[0] + 0.7152 * color[1] + 0.0722 * color[2];
    assert(std::abs(yuv[0] - (16 + luma * 219 / 255)) < 0.51);
    assert(std::abs(yuv[1] - (128 + (color[2] - luma) / 1.8556 * 224 / 255)) < 0.51);
    assert(std::abs(yuv[2] - (128 + (color[0] - luma) / 1.5748 * 224 / 255)) < 0.51);
  }
}

void testAveragesChroma() {
  const Bytes red{255, 0, 0};
  const Bytes cyan{0, 255, 255};
  assert(convertBlock({red, cyan, cyan, red}) == Bytes({63, 128, 128}));
}

void testHonoursStrides() {
  // 4 x 4 red pixels into padded rows; U and V are interleaved and the last rows are unpadded.
  const Bytes rgba = joinPixels(std::vector<Bytes>(16, {255, 0, 0}));
  Bytes y(19), chroma(10);
  convertRgbaToYuv420(
      rgba.data(),
      rgba.size(),
      4,
      4,
      getPlane(y, 5),
      getPlane(chroma, 6, 2),
      getPlane(chroma, 6, 2, 1));
  assert(y == Bytes({63, 63, 63, 63, 0, 63, 63, 63, 63, 0, 63, 63, 63, 63, 0, 63, 63, 63, 63}));
  assert(chroma == Bytes({102, 240, 102, 240, 0, 0, 102, 240, 102, 240}));
}

void testRejectsInvalidSizes() {
  assert(!isRejected(2, 16, 4));
  assert(isRejected(3, 24, 6));
  assert(isRejected(2, 15, 4));
  assert(isRejected(2, 16, 3));
}

} // namespace

int main(int argumentCount, char** arguments) {
  assert(argumentCount == 2);
  const std::map<std::string, std::function<void()>> testsByName{
      {"matches BT.709 limited range", testMatchesBt709},
      {"averages chroma over each block", testAveragesChroma},
      {"honours row and pixel strides", testHonoursStrides},
      {"rejects odd sizes and short buffers", testRejectsInvalidSizes},
  };
  testsByName.at(arguments[1])();
}
