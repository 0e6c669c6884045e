#pragma once

#include <cstddef>
#include <cstdint>

namespace chalkpoint {

/** One plane of a video encoder's input image. Strides are in bytes. */
struct YuvPlane {
  uint8_t* bytes;
  size_t byteCount;
  int rowStride;
  int pixelStride;
};

/**
 * Converts unpadded RGBA rows to BT.709 limited-range YUV 4:2:0, planar or
 * interleaved. Throws std::invalid_argument when a dimension is odd or a buffer
 * is too small.
 */
void convertRgbaToYuv420(
    const uint8_t* rgba,
    size_t rgbaByteCount,
    int widthPx,
    int heightPx,
    const YuvPlane& yPlane,
    const YuvPlane& uPlane,
    const YuvPlane& vPlane);

} // namespace chalkpoint
