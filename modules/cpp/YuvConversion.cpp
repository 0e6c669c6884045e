#include "YuvConversion.h"

#include <stdexcept>
#include <string>

namespace chalkpoint {

namespace {

constexpr int kBytesPerPixel = 4;

/** A row of the BT.709 limited-range matrix, in 16.16 fixed point. */
struct Coefficients {
  int red;
  int green;
  int blue;
  int offset;
};

constexpr Coefficients kY{11966, 40254, 4064, 16};
constexpr Coefficients kU{-6596, -22188, 28784, 128};
constexpr Coefficients kV{28784, -26145, -2639, 128};

/** `red`, `green` and `blue` are sums over 2 ^ `sumBitCount` pixels. */
uint8_t applyCoefficients(const Coefficients& row, int red, int green, int blue, int sumBitCount) {
  const int shift = 16 + sumBitCount;
  const int sum = row.red * red + row.green * green + row.blue * blue;
  return static_cast<uint8_t>((sum + (row.offset << shift) + (1 << (shift - 1))) >> shift);
}

uint64_t getSampleOffset(const YuvPlane& plane, int x, int y) {
  return static_cast<uint64_t>(y) * plane.rowStride + static_cast<uint64_t>(x) * plane.pixelStride;
}

/** The last row of a codec's buffer can end without its padding. */
void requireCapacity(const YuvPlane& plane, int columnCount, int rowCount) {
  if (plane.rowStride < 1 || plane.pixelStride < 1 ||
      getSampleOffset(plane, columnCount - 1, rowCount - 1) >= plane.byteCount) {
    throw std::invalid_argument(
        "A plane of " + std::to_string(plane.byteCount) + " bytes cannot hold " +
        std::to_string(columnCount) + " x " + std::to_string(rowCount) + " samples.");
  }
}

} // namespace

void convertRgbaToYuv420(
    const uint8_t* rgba,
    size_t rgbaByteCount,
    int widthPx,
    int heightPx,
    const YuvPlane& yPlane,
    const YuvPlane& uPlane,
    const YuvPlane& vPlane) {
  if (widthPx < 2 || heightPx < 2 || widthPx % 2 != 0 || heightPx % 2 != 0 ||
      rgbaByteCount != static_cast<uint64_t>(widthPx) * heightPx * kBytesPerPixel) {
    throw std::invalid_argument(
        "widthPx and heightPx must be even and match rgbaByteCount; got " +
        std::to_string(widthPx) + " x " + std::to_string(heightPx) + " and " +
        std::to_string(rgbaByteCount));
  }
  requireCapacity(yPlane, widthPx, heightPx);
  requireCapacity(uPlane, widthPx / 2, heightPx / 2);
  requireCapacity(vPlane, widthPx / 2, heightPx / 2);

  for (int blockY = 0; blockY < heightPx / 2; blockY++) {
    for (int blockX = 0; blockX < widthPx / 2; blockX++) {
      int red = 0;
      int green = 0;
      int blue = 0;
      for (int corner = 0; corner < 4; corner++) {
        const int x = blockX * 2 + corner % 2;
        const int y = blockY * 2 + corner / 2;
        const uint8_t* pixel = rgba + (static_cast<size_t>(y) * widthPx + x) * kBytesPerPixel;
        yPlane.bytes[getSampleOffset(yPlane, x, y)] =
            applyCoefficients(kY, pixel[0], pixel[1], pixel[2], 0);
        red += pixel[0];
        green += pixel[1];
        blue += pixel[2];
      }
      uPlane.bytes[getSampleOffset(uPlane, blockX, blockY)] =
          applyCoefficients(kU, red, green, blue, 2);
      vPlane.bytes[getSampleOffset(vPlane, blockX, blockY)] =
          applyCoefficients(kV, red, green, blue, 2);
    }
  }
}

} // namespace chalkpoint
